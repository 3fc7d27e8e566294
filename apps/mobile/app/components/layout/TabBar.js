import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../../design-system/tokens';
import { appendUnreadCount } from '../../utils/labels';
import AppText from '../base/AppText/AppText';
import CountBadge from '../base/CountBadge/CountBadge';
import Icon from '../base/Icon/Icon';
import Touchable from '../base/Touchable/Touchable';

const TabBar = ({ tabs, selectedIndex, onSelect }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, title, icon, unreadCount }, index) => {
          const color = index === selectedIndex ? 'link' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={appendUnreadCount(title, unreadCount)}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={icon} color={color} size={22} />
                <CountBadge count={unreadCount} />
              </View>
              <AppText variant="small" color={color} maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.paper,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZES.contentMaxWidth },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', paddingTop: SPACING.xs },
  icon: { paddingHorizontal: SPACING.md },
});

export default TabBar;
