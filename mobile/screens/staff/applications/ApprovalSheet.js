import { matchesPreferences } from '@madang/domain/admissions/placement';
import { approvalSchema, contactConfirmationSchema } from '@madang/domain/admissions/schemas';
import map from 'lodash/map';
import orderBy from 'lodash/orderBy';

import { FormSheet, Notice, SelectField } from '../../../components';
import { approveApplication } from '../../../src/api/applications';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { listClassOptions, listStopOptions } from '../../options';
import ContactConfirmation from './ContactConfirmation';

const approvalFormSchema = approvalSchema.extend({ hasContacted: contactConfirmationSchema });

const ApprovalSheet = ({ application, classSessions, routes, onClose }) => {
    const text = useText();
    const { t } = text;
    const {
        academyId,
        id: applicationId,
        childName,
        program,
        suggestion,
        needsShuttle,
        pickupAddress,
    } = application;
    const form = useSchemaForm(approvalFormSchema, {
        classIds: map(classSessions, 'id').filter((id) => id === suggestion?.classId),
        shuttleStopId: null,
        hasContacted: application.status === 'contacted',
    });
    const { control } = form;
    const rankedClasses = orderBy(
        classSessions,
        [
            (classSession) => matchesPreferences(classSession, application),
            (classSession) => classSession.program === program,
        ],
        ['desc', 'desc'],
    );

    return (
        <FormSheet
            title={t('applications.approveTitle', { name: childName })}
            form={form}
            perform={approveApplication}
            buildInput={(values) => ({ ...values, academyId, applicationId })}
            submitLabel={t('applications.approve')}
            successMessage={t('applications.approved', { name: childName })}
            onClose={onClose}
        >
            <SelectField
                control={control}
                name="classIds"
                label={t('fields.classes')}
                hint={t('applications.classesHint', {
                    times: application.preferredSlots.map(text.formatWeeklyTime).join(', '),
                })}
                options={listClassOptions(rankedClasses, text)}
                emptyMessage={t('schedule.noClassesYet')}
            />
            {needsShuttle && routes.length > 0 && (
                <SelectField
                    control={control}
                    name="shuttleStopId"
                    label={t('shuttle.pickupStop')}
                    hint={t('applications.stopHint', { pickupAddress })}
                    options={listStopOptions(routes, t('shuttle.decideLater'))}
                />
            )}
            {needsShuttle && routes.length === 0 && (
                <Notice tone="info" icon="van-passenger" message={t('applications.needsStop')} />
            )}
            <ContactConfirmation control={control} application={application} />
        </FormSheet>
    );
};

export default ApprovalSheet;
