import { getRemainingUndoMs, isRideActive } from '@madang/domain/shuttle/rides';
import { useRef } from 'react';

import { Button } from '../../../components';
import { useRuntime } from '../../../src/hooks/useRuntime';
import { useText } from '../../../src/hooks/useText';
import { useCountdown } from '../../../src/hooks/useTime';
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

export default RiderControls;
