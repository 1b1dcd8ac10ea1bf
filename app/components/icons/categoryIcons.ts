import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CodeIcon } from 'phosphor-react-native/src/icons/Code';
import { ConfettiIcon } from 'phosphor-react-native/src/icons/Confetti';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { MaskHappyIcon } from 'phosphor-react-native/src/icons/MaskHappy';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { MusicNotesIcon } from 'phosphor-react-native/src/icons/MusicNotes';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { PersonSimpleRunIcon } from 'phosphor-react-native/src/icons/PersonSimpleRun';
import { PuzzlePieceIcon } from 'phosphor-react-native/src/icons/PuzzlePiece';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';

import type { IconComponent } from './Icon';

/** `name` is the value that the server stores. */
export const CATEGORY_ICONS = [
  { name: 'megaphone', label: 'Megaphone', icon: MegaphoneIcon },
  { name: 'trophy', label: 'Trophy', icon: TrophyIcon },
  { name: 'flask', label: 'Flask', icon: FlaskIcon },
  { name: 'confetti', label: 'Confetti', icon: ConfettiIcon },
  { name: 'users', label: 'People', icon: UsersThreeIcon },
  { name: 'run', label: 'Runner', icon: PersonSimpleRunIcon },
  { name: 'puzzle', label: 'Puzzle', icon: PuzzlePieceIcon },
  { name: 'music', label: 'Music', icon: MusicNotesIcon },
  { name: 'palette', label: 'Palette', icon: PaletteIcon },
  { name: 'theatre', label: 'Theatre mask', icon: MaskHappyIcon },
  { name: 'book', label: 'Book', icon: BookOpenIcon },
  { name: 'globe', label: 'Globe', icon: GlobeHemisphereWestIcon },
  { name: 'code', label: 'Code', icon: CodeIcon },
  { name: 'heart', label: 'Heart', icon: HeartIcon },
  { name: 'leaf', label: 'Leaf', icon: LeafIcon },
  { name: 'graduation', label: 'Graduation cap', icon: GraduationCapIcon },
] as const;

/** Returns the megaphone for a name that only a newer server knows. */
export function getCategoryIcon(name: string): IconComponent {
  return CATEGORY_ICONS.find((entry) => entry.name === name)?.icon ?? MegaphoneIcon;
}
