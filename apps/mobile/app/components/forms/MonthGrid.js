import { ARABIC_MONTH_NAMES } from '@mizalla/rules/date-fields';
import { addDays } from '@mizalla/rules/dates';
import { formatDate } from '@mizalla/rules/formatting';
import { convertToArabicDigits } from '@mizalla/rules/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, SIZES, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import IconButton from '../base/IconButton/IconButton';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';
import ScrollBody from '../layout/ScrollBody';

const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

// Always six weeks, starting on Sunday, so that the sheet keeps its height between months.
function listWeeks(monthStart) {
  const firstSunday = addDays(monthStart, -new Date(monthStart).getUTCDay());
  return Array.from({ length: 6 }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => addDays(firstSunday, weekIndex * 7 + dayIndex)),
  );
}

const DayCell = ({ date, isSelected, isDisabled, onSelect }) => (
  <Touchable
    role="radio"
    aria-label={formatDate(date)}
    aria-checked={isSelected}
    disabled={isDisabled}
    onPress={() => onSelect(date)}
    style={[styles.cell, isSelected && styles.selected, isDisabled && styles.disabled]}
  >
    <AppText variant="value" color={isSelected ? 'paper' : 'ink'} align="center">
      {convertToArabicDigits(Number(date.slice(8)))}
    </AppText>
  </Touchable>
);

const MonthGrid = ({ value, minDate, maxDate, onSelect }) => {
  const [monthStart, setMonthStart] = useState(getMonthStart(value > minDate ? value : minDate));
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));
  const [year, month] = monthStart.split('-');
  return (
    <ScrollBody gap="xxs" contentStyle={styles.grid}>
      <Row isSpread>
        <IconButton
          icon="back"
          label={getText('common.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <AppText
          variant="strong"
          aria-live="polite"
        >{`${ARABIC_MONTH_NAMES[Number(month) - 1]} ${convertToArabicDigits(year)}`}</AppText>
        <IconButton
          icon="forward"
          label={getText('common.nextMonth')}
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row gap="none">
        {getText('common.weekdays').map((weekday) => (
          <AppText
            key={weekday}
            variant="small"
            color="muted"
            align="center"
            allowFontScaling={false}
            style={styles.weekday}
          >
            {weekday}
          </AppText>
        ))}
      </Row>
      {listWeeks(monthStart).map((week) => (
        <Row key={week[0]} gap="none">
          {week.map((date) =>
            getMonthStart(date) === monthStart ? (
              <DayCell
                key={date}
                date={date}
                isSelected={date === value}
                isDisabled={date < minDate || date > maxDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.xxs },
  weekday: { flex: 1 },
  cell: { flex: 1, minHeight: SIZES.touchTarget, borderRadius: RADII.field },
  selected: { backgroundColor: COLORS.brand },
  disabled: { opacity: 0.3 },
});

export default MonthGrid;
