import { useLocalSearchParams } from "expo-router";

import { type ReportParams, ReportSheet } from "@/components/members/report-sheet";

export default function ReportRoute() {
  return <ReportSheet {...useLocalSearchParams<ReportParams>()} />;
}
