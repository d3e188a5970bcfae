import '@expo/metro-runtime';
import './fonts';
import './preview.css';
import { registerRootComponent } from 'expo';
import { useWindowDimensions } from 'react-native';
import { App } from '@/App';
import { desk, useRunning } from './controls';
import { Panel } from './Panel';
import { previewServices } from './services';

window.desk = desk;

const ROOM_FOR_PANEL = 780;

registerRootComponent(function Preview() {
  const running = useRunning();
  const wide = useWindowDimensions().width >= ROOM_FOR_PANEL;
  return (
    <div className={wide ? 'desk wide' : 'desk'}>
      <main>{running && <App services={previewServices} />}</main>
      {wide && <Panel />}
    </div>
  );
});
