import { BareRow } from '@/components/shared/BareRow';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { RowChevron } from '@/components/ui/Icon';
import { useRowsFromFirstFrame } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import type { Story } from './news';
import { Sender } from './Sender';

/** As the sheet begins to rise. */
const IN_SIGHT = 4;

interface NewsSheetProps {
  stories: Story[];
  onOpen(story: Story): void;
  onClose(): void;
}

function Stories({ stories, onOpen }: Omit<NewsSheetProps, 'onClose'>) {
  return useRowsFromFirstFrame(stories, IN_SIGHT).map((story) => {
    const [{ id, from, body }, ...rest] = story;
    return (
      <Sender key={id} from={from}>
        {(name, picture) => (
          <BareRow onPress={() => onOpen(story)}>
            <BesidePicture picture={picture} end={<RowChevron />}>
              <Txt variant="strong" numberOfLines={1}>
                {name}
              </Txt>
              <Txt variant="small" numberOfLines={3}>
                {body}
              </Txt>
              {rest.length > 0 && (
                <Txt variant="small" color="accent">
                  and {rest.length} more
                </Txt>
              )}
            </BesidePicture>
          </BareRow>
        )}
      </Sender>
    );
  });
}

export const NewsSheet = ({ onClose, ...news }: NewsSheetProps) => (
  <Sheet title="News" onClose={onClose}>
    <Stories {...news} />
  </Sheet>
);
