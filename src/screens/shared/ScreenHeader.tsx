import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Layout';
import { MenuSheet, type Action } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BAR_TEXT_SCALE, radius, size, space } from '../../styles/theme';
import { makeStyles, useIsSideways, useIsWide, useTheme } from '../../styles/useTheme';

export interface HeaderProps {
  title: string;
  /** Up to two icon buttons. */
  actions?: readonly Action[];
  /** Further actions, behind "More". */
  menu?: readonly Action[];
  /** Makes the title a picker. */
  onTitlePress?: () => void;
  /** A large title on the page instead of a bar, as wide screens always have. */
  large?: boolean;
  inPane: boolean;
  onBack?: () => void;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  actions = [],
  menu = [],
  onTitlePress,
  large,
  inPane,
  onBack,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const [menuOpen, setMenuOpen] = useState(false);
  const onPage = useIsWide() || large;
  const sideways = useIsSideways();
  const color = onPage ? theme.text : theme.onHeader;
  const heading = (
    <Text
      role="heading"
      aria-level={inPane ? 2 : 1}
      variant={onPage ? (inPane ? 'title' : 'display') : 'heading'}
      color={color}
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
    >
      {title}
    </Text>
  );

  return (
    <View style={[!onPage && styles.bar, !inPane && { paddingTop: top }]}>
      <Inline gap={0} style={[styles.line, sideways && styles.low, onPage && styles.onPage]}>
        {onBack && (
          <IconButton icon="chevron-back" label={t('common.back')} color={color} onPress={onBack} />
        )}
        <Inline style={[styles.title, !onBack && styles.indented]}>
          {onTitlePress ? (
            <Touchable style={styles.picker} onPress={onTitlePress}>
              {heading}
              <Icon name="caret-down" size={14} color={color} />
            </Touchable>
          ) : (
            heading
          )}
        </Inline>
        {children}
        {actions.map(({ icon, label, onPress }) => (
          <IconButton key={label} icon={icon} label={label} color={color} onPress={onPress} />
        ))}
        {menu.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            color={color}
            onPress={() => setMenuOpen(true)}
          />
        )}
      </Inline>
      {menuOpen && <MenuSheet title={title} actions={menu} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { backgroundColor: theme.header },
  line: { minHeight: 60, paddingHorizontal: space.sm },
  low: { minHeight: size.target },
  onPage: { paddingTop: space.md },
  title: { flexGrow: 1, flexShrink: 1, paddingRight: space.sm },
  indented: { paddingLeft: space.sm },
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.sm,
  },
}));
