import { describeFailure } from '@madang/domain/failures';
import { formatPhone, joinDetails } from '@madang/domain/formatters';
import { getFamilyKey } from '@madang/domain/roster/families';
import { Badge, Box, Button, Flex, Group, Stack, Text } from '@mantine/core';
import groupBy from 'lodash/groupBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RowList from '../../components/RowList.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';

const PAGE_SIZE = 25;

const getEntryFamilyKey = ({ status, rowNumber, row }) =>
    status === 'new' ? getFamilyKey(row.parentName, row.parentPhone) : rowNumber;

const StudentEntry = ({ entry: { rowNumber, row, errors, isWithdrawn } }) => {
    const { t } = useTranslation();
    const { formatDate, formatKrw } = useFormatters();
    const { name, birthDate, classes, monthlyFeeKrw, billingDay, stop } = row;

    return (
        <Group gap="sm" align="baseline" wrap="nowrap">
            <Text size="xs" c="dimmed" miw={52} flex="none">
                {t('import.rowNumber', { rowNumber })}
            </Text>
            <div>
                <Text fw={700}>{name}</Text>
                <Text size="sm" c="dimmed">
                    {joinDetails(
                        birthDate && formatDate(birthDate),
                        classes,
                        monthlyFeeKrw && formatKrw(monthlyFeeKrw),
                        monthlyFeeKrw && billingDay && t('import.billingDay', { billingDay }),
                        stop,
                    )}
                </Text>
                {isWithdrawn && (
                    <Text size="sm" c="warning">
                        {t('import.withdrawn')}
                    </Text>
                )}
                {errors.map(({ field, reason, value }) => (
                    <Text key={field} size="sm" c="error">
                        <b>
                            {t(`rosterFields.${field}`)}
                            {value && ` “${value}”`}:
                        </b>{' '}
                        {describeFailure(t, { errorCode: reason })}
                    </Text>
                ))}
            </div>
        </Group>
    );
};

const Family = ({ entries }) => {
    const { t } = useTranslation();
    const { parentName, parentPhone } = entries[0].row;

    return (
        <Flex component="li" direction={{ base: 'column', sm: 'row' }} gap="xs">
            <Stack flex={1} gap="sm">
                {entries.map((entry) => (
                    <StudentEntry key={entry.rowNumber} entry={entry} />
                ))}
            </Stack>
            <Box w={{ sm: 240 }} pl={{ base: 64, sm: 0 }}>
                <Text size="sm">
                    {joinDetails(parentName, parentPhone && formatPhone(parentPhone))}
                </Text>
                {entries.length > 1 && (
                    <Badge mt={4}>{t('import.siblings', { siblingCount: entries.length })}</Badge>
                )}
            </Box>
        </Flex>
    );
};

/** Lists the entries of `planImport`, with new siblings as one family. */
const EntryList = ({ entries }) => {
    const { t } = useTranslation();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const families = Object.values(groupBy(entries, getEntryFamilyKey));

    return (
        <Stack>
            <RowList>
                {families.slice(0, visibleCount).map((family) => (
                    <Family key={family[0].rowNumber} entries={family} />
                ))}
            </RowList>
            {visibleCount < families.length && (
                <Button variant="light" onClick={() => setVisibleCount(visibleCount * 2)}>
                    {t('import.showMore')}
                </Button>
            )}
        </Stack>
    );
};

export default EntryList;
