import { RowChevron } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { TARGET } from '@/lib/theme';
import type { Story } from './news';
import { Sender } from './Sender';

interface NewsSheetProps {
  stories: Story[];
  onOpen(story: Story): void;
  onClose(): void;
}

export function NewsSheet({ stories, onOpen, onClose }: NewsSheetProps) {
  return (
    <Sheet title="News" onClose={onClose}>
      {stories.map((story) => {
        const [{ id, from, body }, ...rest] = story;
        return (
          <Sender key={id} from={from}>
            {(name, picture) => (
              <Tappable onPress={() => onOpen(story)}>
                <Row gap={12} style={{ minHeight: TARGET }}>
                  {picture}
                  <Column fill gap={0}>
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
                  </Column>
                  <RowChevron />
                </Row>
              </Tappable>
            )}
          </Sender>
        );
      })}
    </Sheet>
  );
}
