import { toKoreaTime } from '@madang/domain/dates';
import { getRemainingUndoMs, isRideActive } from '@madang/domain/shuttle/rides';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, ListRow, NameBadge, Row } from '../../../components';
import { useRuntime } from '../../../src/hooks/useRuntime';
import { useText } from '../../../src/hooks/useText';
import { useCountdown } from '../../../src/hooks/useTime';
import { SPACING } from '../../../src/theme';
import RidePill from './RidePill';

/** A press this soon after the last one is the second half of a double tap. */
const DOUBLE_TAP_WINDOW_MS = 1000;

const UndoButton = ({ rideEvent, onPress }) => {
    const { t } = useText();
    const nowMs = useRuntime().clock.now();
    const seconds = useCountdown(nowMs + getRemainingUndoMs(rideEvent, nowMs));
    const countdown = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    return (
        seconds > 0 && (
            <Button
                isSmall
                variant="text"
                label={`${t('shuttle.undo')}\n${countdown}`}
                aria-label={`${rideEvent.studentName}: ${t('shuttle.undo')}`}
                onPress={onPress}
            />
        )
    );
};

const RiderControls = ({ rideEvent, onMark }) => {
    const { t } = useText();
    const { deviceClock } = useRuntime();
    const lastPressMs = useRef(0);
    const { state, studentName } = rideEvent;

    const markOnce = (newState) => {
        if (Math.abs(deviceClock.now() - lastPressMs.current) >= DOUBLE_TAP_WINDOW_MS) {
            lastPressMs.current = deviceClock.now();
            onMark(rideEvent, newState);
        }
    };
    const renderStep = (newState, variant) => {
        const label = t(`shuttle.actions.${newState}`);
        return (
            <Button
                isSmall
                variant={variant}
                label={label}
                aria-label={`${studentName}: ${label}`}
                onPress={() => markOnce(newState)}
            />
        );
    };

    return (
        <>
            <UndoButton rideEvent={rideEvent} onPress={() => markOnce(rideEvent.previousState)} />
            {state === 'waiting' && renderStep('absent', 'neutralText')}
            {state === 'waiting' && renderStep('onBoard', 'primary')}
            {state === 'onBoard' && renderStep('droppedOff', 'outlined')}
            {!isRideActive(rideEvent) && <RidePill state={state} />}
        </>
    );
};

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
                        ? t('shuttle.obstacles.notRiding')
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
