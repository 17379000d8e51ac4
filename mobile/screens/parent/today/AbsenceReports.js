import { joinDetails } from '@madang/domain/formatters';
import { getGivenName } from '@madang/domain/names';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { Button, ConfirmSheet, MenuRow, RowGroup, Section } from '../../../components';
import { withdrawAbsenceReport } from '../../../src/api/absenceReports';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';

const AbsenceReports = ({ reports }) => {
    const { t, formatDateRange } = useText();
    const { member, ownChildren } = useMembership();
    const today = useToday();
    const [withdrawnReport, setWithdrawnReport] = useState(null);
    const childrenById = keyBy(ownChildren, 'id');
    const getTitle = ({ studentId, kind }) =>
        joinDetails(getGivenName(childrenById[studentId].name), t(`absences.kinds.${kind}`));

    return (
        <>
            {reports.length > 0 && (
                <Section title={t('absences.reported')}>
                    <RowGroup>
                        {sortBy(reports, 'startDate').map((report) => (
                            <MenuRow
                                key={report.id}
                                icon={
                                    report.kind === 'absent'
                                        ? 'calendar-remove-outline'
                                        : 'van-passenger'
                                }
                                tone="info"
                                title={getTitle(report)}
                                subtitle={joinDetails(formatDateRange(report), report.reason)}
                                controls={
                                    report.authorId === member.authUserId && (
                                        <Button
                                            isSmall
                                            variant="text"
                                            label={t('absences.withdraw')}
                                            onPress={() => setWithdrawnReport(report)}
                                        />
                                    )
                                }
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
            {withdrawnReport && (
                <ConfirmSheet
                    title={t('absences.withdrawTitle')}
                    message={t('absences.withdrawMessage', {
                        name: childrenById[withdrawnReport.studentId].name,
                    })}
                    variant="primary"
                    confirmLabel={t('absences.withdraw')}
                    perform={withdrawAbsenceReport}
                    input={{ report: withdrawnReport, today }}
                    successMessage={t('absences.withdrawn')}
                    onClose={() => setWithdrawnReport(null)}
                />
            )}
        </>
    );
};

export default AbsenceReports;
