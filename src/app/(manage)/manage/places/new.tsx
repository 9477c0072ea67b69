import { PlaceEditor } from '@/components/map/PlaceEditor';

export default function NewPlaceScreen() {
  return <PlaceEditor />;
}
