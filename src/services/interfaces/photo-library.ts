export interface PhotoLibrary {
  /** With limited access, opens the system sheet in which the user changes the granted photos. */
  selectMorePhotos(): Promise<void>;
}
