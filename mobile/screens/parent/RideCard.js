import { hasEntered } from '@madang/domain/attendance/states';
import { toKoreaTime } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { View } from 'react-native';

import { AppText, HeroCard, Icon } from '../../components';
import { useText } from '../../src/hooks/useText';
import { RADII, SPACING, useStyles } from '../../src/theme';

const STEP_SIZE = 36;

const RideStep = ({ icon, label, instant, isFirst }) => {
    const styles = useStyles(createStyles);
    return (
        <View accessible style={styles.step}>
            {!isFirst && <View style={[styles.connector, instant && styles.reached]} />}
            <View style={[styles.marker, instant && styles.reached]}>
                <Icon name={icon} size={20} color={instant ? 'hero' : 'onHero'} />
            </View>
            <AppText variant="secondaryBold" color="onHero" isCentered isCompact>
                {label}
            </AppText>
            <AppText variant="secondary" color="onHero" isCompact>
                {instant ? toKoreaTime(instant) : '–'}
            </AppText>
        </View>
    );
};

/** A child's ride, step by step. On the way to the academy, the day's `rosterRows` add the arrival in class. */
const RideCard = ({ rideEvent, rosterRows }) => {
    const { t } = useText();
    const styles = useStyles(createStyles);
    const {
        studentId,
        studentName,
        routeName,
        stopLabel,
        direction,
        state,
        boardedAt,
        droppedOffAt,
        createdAt,
    } = rideEvent;
    const arrival = rosterRows.find(
        (row) => row.studentId === studentId && hasEntered(row) && row.markedAt >= createdAt,
    );
    const hasClassStep = direction === 'toAcademy';
    const progress = hasClassStep && arrival && state === 'droppedOff' ? 'inClass' : state;

    return (
        <HeroCard
            caption={joinDetails(routeName, t(`shuttle.directions.${direction}`), stopLabel)}
            title={t(`shuttle.headlines.${progress}`, { name: studentName })}
        >
            {state === 'absent' ? (
                <AppText variant="secondary" color="onHero">
                    {t('shuttle.markedAbsentAt', { time: toKoreaTime(rideEvent.at) })}
                </AppText>
            ) : (
                <View style={styles.steps}>
                    <RideStep
                        isFirst
                        icon="van-passenger"
                        label={t('shuttle.states.onBoard')}
                        instant={boardedAt}
                    />
                    <RideStep
                        icon="map-marker-check-outline"
                        label={t('shuttle.states.droppedOff')}
                        instant={droppedOffAt}
                    />
                    {hasClassStep && (
                        <RideStep
                            icon="school-outline"
                            label={t('shuttle.inClass')}
                            instant={arrival?.markedAt}
                        />
                    )}
                </View>
            )}
        </HeroCard>
    );
};

const createStyles = (colors) => ({
    steps: { flexDirection: 'row' },
    step: { flex: 1, alignItems: 'center' },
    marker: {
        width: STEP_SIZE,
        height: STEP_SIZE,
        marginBottom: SPACING.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
        backgroundColor: colors.heroVariant,
    },
    connector: {
        position: 'absolute',
        top: STEP_SIZE / 2 - 1,
        left: '-50%',
        right: '50%',
        height: 3,
        marginHorizontal: STEP_SIZE / 2 + SPACING.xs,
        borderRadius: RADII.round,
        backgroundColor: colors.heroVariant,
    },
    reached: { backgroundColor: colors.onHero },
});

export default RideCard;
