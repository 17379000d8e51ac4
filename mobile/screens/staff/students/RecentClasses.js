import { RECENT_CLASS_COUNT } from '@madang/domain/assistant/absencePattern';
import sortBy from 'lodash/sortBy';
import { StyleSheet } from 'react-native';

import { Card, HintText, IconTile, Row, Section, Stack } from '../../../components';
import { queryRecentMarks } from '../../../src/api/attendance';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { ATTENDANCE_APPEARANCE } from '../../../src/theme/statuses';

const RecentClasses = ({ student }) => {
    const { t, formatMonthDay } = useText();
    const { data } = useSubscription({ rows: queryRecentMarks(student, RECENT_CLASS_COUNT) });
    if (!data?.rows.length) {
        return null;
    }
    return (
        <Section title={t('students.recentClasses')}>
            <Card>
                <Row gap={null}>
                    {sortBy(data.rows, ['date', 'start']).map(({ id, date, state }) => (
                        <Stack
                            key={id}
                            accessible
                            aria-label={`${formatMonthDay(date)}, ${t(`attendance.states.${state}`)}`}
                            gap="xs"
                            style={styles.day}
                        >
                            <IconTile {...ATTENDANCE_APPEARANCE[state]} />
                            <HintText variant="caption" isCompact>
                                {date.slice(5).split('-').map(Number).join('/')}
                            </HintText>
                        </Stack>
                    ))}
                </Row>
            </Card>
        </Section>
    );
};

const styles = StyleSheet.create({
    day: { width: `${100 / RECENT_CLASS_COUNT}%`, alignItems: 'center' },
});

export default RecentClasses;
