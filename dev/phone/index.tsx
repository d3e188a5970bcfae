import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { phoneServices } from '@/services/phone';
import { EMULATOR_PROJECT, stackServices } from '../standIns/stack';

const phone = phoneServices({
  firebase: EMULATOR_PROJECT,
  mapboxToken: String(Constants.expoConfig?.extra?.mapboxToken),
});
const services = {
  ...phone,
  ...stackServices(phone.firebase, new URL(`http://${Constants.expoConfig?.hostUri}`)),
};

registerRootComponent(() => <App services={services} />);
