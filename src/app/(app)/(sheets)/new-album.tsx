export { NewAlbumSheet as default } from "@/components/albums/new-album-sheet";
