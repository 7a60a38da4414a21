export { AlbumsScreen as default } from "@/components/albums/albums-screen";
