import { joinDetails } from '@madang/domain/formatters';

import { AppText, Card, HintText, Icon, Row, SegmentBar } from '../../../components';
import { useText } from '../../../src/hooks/useText';

const SuggestionCard = ({ suggestion, classSessions }) => {
    const { t, formatWeeklyTime } = useText();
    const classSession = classSessions.find(({ id }) => id === suggestion?.classId);

    const renderSuggestion = () => {
        const { title, weekday, start, enrolledCount, capacity } = classSession;
        const minuteCount = suggestion.startDifferenceMinutes;
        const timing =
            minuteCount === 0
                ? t('applications.startsOnTime')
                : t('applications.startsNearby', { count: minuteCount });
        const seats = t(`applications.suggestionReasons.${suggestion.reason}`, {
            freeCount: capacity - enrolledCount,
            capacity,
        });
        return (
            <>
                <AppText variant="heading">
                    {joinDetails(title, formatWeeklyTime({ weekday, start }))}
                </AppText>
                <HintText>{`${timing} ${seats}`}</HintText>
                <SegmentBar
                    total={capacity}
                    segments={[{ value: enrolledCount, color: 'primary' }]}
                    trackColor="surface"
                />
            </>
        );
    };

    return (
        <Card isHighlighted>
            <Row gap="xs">
                <Icon name="creation-outline" size={16} color="primary" />
                <AppText variant="secondaryBold" color="primary">
                    {t('applications.suggestedClass')}
                </AppText>
            </Row>
            {classSession ? (
                renderSuggestion()
            ) : (
                <>
                    <AppText variant="heading">{t('applications.noSuggestion')}</AppText>
                    <HintText>{t('applications.noSuggestionHint')}</HintText>
                </>
            )}
        </Card>
    );
};

export default SuggestionCard;
