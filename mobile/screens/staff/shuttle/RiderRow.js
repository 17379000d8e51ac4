import { toKoreaTime } from '@madang/domain/dates';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow, NameBadge, Row } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { SPACING } from '../../../src/theme';
import RidePill from './RidePill';
import RiderControls from './RiderControls';

/** Takes the event's fields as props, so that `memo` skips it while other rows change. */
const RiderRow = memo(({ careNote, isNotRiding, onMark, onShow, ...rideEvent }) => {
    const { t } = useText();
    const { studentId, studentName, state, at } = rideEvent;
    const isExcused = state === 'waiting' && isNotRiding;

    return (
        <View>
            <ListRow
                leading={<NameBadge name={studentName} />}
                title={studentName}
                subtitle={
                    isExcused
                        ? t('shuttle.exclusionReasons.notRiding')
                        : t(`shuttle.progress.${state}`, { time: toKoreaTime(at) })
                }
                subtitleColor={isExcused ? 'warning' : undefined}
                subtitleLineCount={1}
                controls={
                    onMark ? (
                        <RiderControls rideEvent={rideEvent} onMark={onMark} />
                    ) : (
                        <RidePill state={state} />
                    )
                }
                onPress={() => onShow(studentId)}
            />
            {Boolean(careNote) && (
                <Row gap="xs" style={styles.careNote}>
                    <Icon name="medical-bag" size={16} color="warning" />
                    <AppText
                        variant="label"
                        color="warning"
                        numberOfLines={2}
                        style={styles.careNoteText}
                    >
                        {careNote}
                    </AppText>
                </Row>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    careNote: { marginTop: -SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
    careNoteText: { flex: 1 },
});

export default RiderRow;
