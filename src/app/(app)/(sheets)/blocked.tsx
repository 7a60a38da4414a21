export { BlockedPeopleSheet as default } from "@/components/settings/blocked-people-sheet";
