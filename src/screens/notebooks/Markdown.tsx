import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  readMarkdown,
  toggleBox,
  type Block,
  type ListItem,
} from '../../domain/markdown/readMarkdown';
import { radius, size, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { Spans } from './Spans';

const HEADINGS = ['title', 'heading'] as const;

/** A page's headings rank below those of the screen and its pane. */
const LEVELS_ABOVE = 2;

interface Shared {
  onToggle: (box: number) => void;
  /** Inside a ticked item. */
  done?: boolean;
}

function Item({
  item,
  marker,
  onToggle,
}: Shared & { item: ListItem; marker: string }): ReactElement {
  const styles = useStyles();
  const { box, blocks } = item;
  return (
    <View role="listitem" style={styles.item}>
      {box ? (
        <Touchable
          role="checkbox"
          aria-label={box.label}
          aria-checked={box.checked}
          style={styles.box}
          onPress={() => onToggle(box.index)}
        >
          <Icon
            name={box.checked ? 'checkbox' : 'square-outline'}
            size={24}
            tone={box.checked ? 'cyan' : 'muted'}
          />
        </Touchable>
      ) : (
        <Text aria-hidden tone="cyan" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Column grow gap={space.xs} style={box ? styles.besideBox : styles.besideMarker}>
        <Blocks blocks={blocks} done={box?.checked} onToggle={onToggle} />
      </Column>
    </View>
  );
}

function BlockView({ block, done, onToggle }: Shared & { block: Block }): ReactElement {
  const styles = useStyles();
  switch (block.kind) {
    case 'paragraph':
      return (
        <Text selectable tone={done ? 'muted' : undefined}>
          <Spans spans={block.spans} />
        </Text>
      );
    case 'heading':
      return (
        <Text
          selectable
          role="heading"
          aria-level={Math.min(6, block.level + LEVELS_ABOVE)}
          variant={HEADINGS[block.level - 1] ?? 'strong'}
          style={styles.heading}
        >
          <Spans spans={block.spans} />
        </Text>
      );
    case 'list':
      return (
        <View role="list">
          {block.items.map((item, at) => (
            <Item
              key={at}
              item={item}
              marker={block.firstNumber === null ? '•' : `${block.firstNumber + at}.`}
              onToggle={onToggle}
            />
          ))}
        </View>
      );
    case 'quote':
      return (
        <Column style={styles.quote}>
          <Blocks blocks={block.blocks} onToggle={onToggle} />
        </Column>
      );
    case 'code':
      return (
        <Text selectable variant="monoSmall" style={styles.code}>
          {block.text}
        </Text>
      );
    case 'table':
      return (
        <View role="table">
          {block.rows.map((cells, row) => (
            <View key={row} role="row" style={[styles.item, row > 0 && styles.rule]}>
              {cells.map((spans, column) => (
                <View key={column} role={row === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
                  <Text variant={row === 0 ? 'label' : 'small'}>
                    <Spans spans={spans} />
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      );
    case 'rule':
      return <View role="separator" style={styles.rule} />;
  }
}

function Blocks({ blocks, ...shared }: Shared & { blocks: readonly Block[] }): ReactElement[] {
  return blocks.map((block, at) => <BlockView key={at} block={block} {...shared} />);
}

interface Props {
  text: string;
  /** Gets the text with a check box ticked or unticked. */
  onChange: (text: string) => void;
}

export function Markdown({ text, onChange }: Props): ReactElement {
  const blocks = useMemo(() => readMarkdown(text), [text]);
  return <Blocks blocks={blocks} onToggle={(box) => onChange(toggleBox(text, box))} />;
}

const useStyles = makeStyles((theme) => ({
  heading: { marginTop: space.xs },
  item: { flexDirection: 'row', alignItems: 'flex-start' },
  box: { alignItems: 'center', marginLeft: -10, borderRadius: radius.pill },
  besideBox: { minHeight: size.target, paddingTop: 10 },
  marker: { minWidth: 26, paddingHorizontal: 6, paddingVertical: 2, fontWeight: '700' },
  besideMarker: { paddingVertical: 2 },
  quote: { paddingLeft: space.gap, borderLeftWidth: 3, borderColor: theme.primary },
  code: {
    padding: space.gap,
    lineHeight: 21,
    borderRadius: radius.sm,
    backgroundColor: theme.tint.muted,
  },
  cell: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
  rule: { borderTopWidth: 1, borderColor: theme.line },
}));
