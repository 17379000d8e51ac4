import { IconTile } from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { getProgramAppearance } from '../../src/theme/programs';

const ProgramTile = ({ program }) => (
    <IconTile {...getProgramAppearance(program, useMembership().academy.programs)} />
);

export default ProgramTile;
