// TODO: implement.
export interface MapViewProps {
  label: string;
}
