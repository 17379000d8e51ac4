import { canManageClass } from '@madang/domain/classes/permissions';
import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import { isOperator } from '@madang/domain/members/roles';
import { announcementFormSchema, AUDIENCES } from '@madang/domain/messages/schemas';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField, FormSheet, SelectField, TextField } from '../../../components';
import { createAnnouncement } from '../../../src/api/announcements';
import { useAuthoredDraft } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { listClassOptions, toTextOption } from '../../options';

const AnnouncementSheet = ({ classSessions, onClose }) => {
    const text = useText();
    const { t } = text;
    const bodyRef = useRef(null);
    const { academy, member } = useMembership();
    const draft = useAuthoredDraft();
    const form = useSchemaForm(announcementFormSchema, {
        audience: isOperator(member) ? 'academy' : 'class',
        audienceId: null,
        title: '',
        body: '',
    });
    const { control } = form;
    const audience = useWatch({ control, name: 'audience' });
    const addressableClasses = sortByWeeklyOrder(classSessions).filter((classSession) =>
        canManageClass(member, classSession),
    );

    return (
        <FormSheet
            title={t('announcements.write')}
            form={form}
            perform={createAnnouncement}
            buildInput={(values) => ({ ...draft, ...values })}
            submitLabel={t('common.send')}
            successMessage={t('common.sent')}
            onClose={onClose}
        >
            {isOperator(member) && (
                <ChipField
                    control={control}
                    name="audience"
                    label={t('announcements.audience')}
                    options={AUDIENCES.map((value) => ({
                        value,
                        label: t(`announcements.audiences.${value}`),
                    }))}
                    onValueChange={() => form.setValue('audienceId', null)}
                />
            )}
            {audience === 'program' && (
                <ChipField
                    control={control}
                    name="audienceId"
                    label={t('fields.program')}
                    options={academy.programs.map(toTextOption)}
                />
            )}
            {audience === 'class' && (
                <SelectField
                    control={control}
                    name="audienceId"
                    label={t('fields.class')}
                    options={listClassOptions(addressableClasses, text)}
                    emptyMessage={t('schedule.noClassesYet')}
                />
            )}
            <TextField
                control={control}
                name="title"
                nextInputRef={bodyRef}
                label={t('announcements.subject')}
            />
            <TextField
                control={control}
                name="body"
                ref={bodyRef}
                kind="note"
                label={t('announcements.body')}
            />
        </FormSheet>
    );
};

export default AnnouncementSheet;
