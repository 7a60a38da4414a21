export { ReplayScreen as default } from "@/components/replay/replay-screen";
