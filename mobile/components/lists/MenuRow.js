import IconTile from '../display/IconTile';
import ListRow from './ListRow';

const MenuRow = ({ icon, tone = 'neutral', ...rowProps }) => (
    <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
);

export default MenuRow;
