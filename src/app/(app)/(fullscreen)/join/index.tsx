export { JoinScreen as default } from "@/components/invite/join-screen";
