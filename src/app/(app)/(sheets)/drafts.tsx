export { DraftsSheet as default } from "@/components/replay/drafts-sheet";
