import { useLocalSearchParams } from "expo-router";

export interface CellParams {
  albumId: string;
  /** The placeholder that the user tapped, if any. */
  cellIndex?: number;
}

export function useCellParams(): CellParams {
  const { albumId, cellIndex } = useLocalSearchParams<{ albumId: string; cellIndex?: string }>();
  return { albumId, cellIndex: /^\d+$/.test(cellIndex ?? "") ? Number(cellIndex) : undefined };
}
