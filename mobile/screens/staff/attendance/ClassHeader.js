import { countAttendance } from '@madang/domain/attendance/states';
import { joinDetails } from '@madang/domain/formatters';

import { AppText, Button, HintText, IconAction, Row, Stack } from '../../../components';
import { useText } from '../../../src/hooks/useText';

const ClassHeader = ({ rows, isLocked, onMark, onAddGuest }) => {
    const { t, formatTimeRange } = useText();
    const [{ classTitle }] = rows;
    const { entered, total } = countAttendance(rows);
    const unmarkedRows = rows.filter(({ state }) => state === 'expected');

    return (
        <Row gap={null}>
            <Stack gap={null} isFlexible>
                <AppText role="heading" variant="heading">
                    {classTitle}
                </AppText>
                <HintText numberOfLines={1} isCompact>
                    {joinDetails(
                        formatTimeRange(rows[0]),
                        t('attendance.enteredCount', { entered, total }),
                    )}
                </HintText>
            </Stack>
            {!isLocked && (
                <>
                    <IconAction
                        icon="account-plus-outline"
                        size={22}
                        color="primary"
                        label={t('attendance.addGuestTo', { classTitle })}
                        onPress={onAddGuest}
                    />
                    <Button
                        isSmall
                        variant="accent"
                        label={t('attendance.allPresent')}
                        isDisabled={unmarkedRows.length === 0}
                        onPress={() => onMark(unmarkedRows, 'present')}
                    />
                </>
            )}
        </Row>
    );
};

export default ClassHeader;
