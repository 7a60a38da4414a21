export { UnsentSheet as default } from "@/components/sync/unsent-sheet";
