import { endShuttleRunSchema } from '@madang/domain/shuttle/schemas';

import {
    Button,
    CheckboxField,
    FormSheet,
    ListRow,
    NameBadge,
    Notice,
    RowGroup,
    Sheet,
    StatusPill,
} from '../../../components';
import { endShuttleRun } from '../../../src/api/shuttle';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import RidePill from './RidePill';

const vehicleCheckSchema = endShuttleRunSchema.pick({ isVehicleEmpty: true });

const VehicleCheckSheet = ({ run, onClose }) => {
    const { t } = useText();
    const form = useSchemaForm(vehicleCheckSchema, { isVehicleEmpty: false });
    return (
        <FormSheet
            title={t('shuttle.vehicleCheckTitle')}
            message={t('shuttle.vehicleCheckHint')}
            form={form}
            perform={endShuttleRun}
            buildInput={(values) => ({ ...values, academyId: run.academyId, runId: run.id })}
            submitLabel={t('shuttle.endRun')}
            successMessage={t('shuttle.runEnded')}
            onClose={onClose}
        >
            <CheckboxField
                control={form.control}
                name="isVehicleEmpty"
                title={t('shuttle.vehicleConfirmation')}
            />
        </FormSheet>
    );
};

/** Lists what keeps the run from ending. When nothing does, it asks for the vehicle check. */
const EndRunSheet = ({ run, activeRides, refusedRiders, pendingCount, onClose }) => {
    const { t } = useText();
    const hasRiders = activeRides.length + refusedRiders.length > 0;
    if (!hasRiders && pendingCount === 0) {
        return <VehicleCheckSheet run={run} onClose={onClose} />;
    }

    const renderRider = ({ id, studentName }, pill) => (
        <ListRow
            key={id}
            leading={<NameBadge name={studentName} />}
            title={studentName}
            trailing={pill}
        />
    );
    return (
        <Sheet
            title={t('shuttle.cannotEnd')}
            message={hasRiders && t('shuttle.cannotEndHint')}
            onClose={onClose}
            footer={<Button label={t('shuttle.backToRiders')} onPress={onClose} />}
        >
            {hasRiders && (
                <RowGroup>
                    {activeRides.map((rideEvent) =>
                        renderRider(rideEvent, <RidePill state={rideEvent.state} />),
                    )}
                    {refusedRiders.map((entry) =>
                        renderRider(
                            entry,
                            <StatusPill tone="error" label={t('queue.refusedSection')} />,
                        ),
                    )}
                </RowGroup>
            )}
            {pendingCount > 0 && (
                <Notice
                    icon="cloud-upload-outline"
                    message={t('queue.pending', { count: pendingCount })}
                />
            )}
        </Sheet>
    );
};

export default EndRunSheet;
