import { useState } from 'react';

import { Button } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import ProgressTimeline from '../../student/ProgressTimeline';
import ProgressNoteSheet from './ProgressNoteSheet';

const StudentProgress = ({ student }) => {
    const { t } = useText();
    const [isWriting, setIsWriting] = useState(false);
    return (
        <>
            <Button
                variant="accent"
                icon="pencil-plus-outline"
                label={t('progress.write')}
                onPress={() => setIsWriting(true)}
            />
            <ProgressTimeline student={student} />
            {isWriting && (
                <ProgressNoteSheet student={student} onClose={() => setIsWriting(false)} />
            )}
        </>
    );
};

export default StudentProgress;
