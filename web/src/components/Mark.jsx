import { MARK } from '@madang/domain/palettes';
import { mdiKarate, mdiPaletteOutline, mdiPiano, mdiSwim } from '@mdi/js';

const ICON_PATHS = {
    piano: mdiPiano,
    'palette-outline': mdiPaletteOutline,
    karate: mdiKarate,
    swim: mdiSwim,
};

/** The top left tile. The others are its rotations about the center, in reading order. */
const TILE_PATH = 'M0 24A24 24 0 0 1 24 0H40A8 8 0 0 1 48 8V40A8 8 0 0 1 40 48H8A8 8 0 0 1 0 40Z';
const TILE_LAYOUTS = [
    { angle: 0, iconOffset: '13 13' },
    { angle: 90, iconOffset: '63 13' },
    { angle: 270, iconOffset: '13 63' },
    { angle: 180, iconOffset: '63 63' },
];

const Mark = ({ size }) => (
    <svg viewBox="0 0 100 100" width={size} aria-hidden>
        {MARK.tiles.map(({ icon, color }, index) => {
            const { angle, iconOffset } = TILE_LAYOUTS[index];
            return (
                <g key={icon} fill={MARK.iconColor}>
                    <path d={TILE_PATH} fill={color} transform={`rotate(${angle} 50 50)`} />
                    <path d={ICON_PATHS[icon]} transform={`translate(${iconOffset})`} />
                </g>
            );
        })}
    </svg>
);

export default Mark;
