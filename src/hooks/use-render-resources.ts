import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { loadRenderResources, type RenderResources } from "@/rendering/resources";

import { useServices } from "./use-services";

export function useRenderResources(): UseQueryResult<RenderResources> {
  const services = useServices();
  return useQuery({
    queryKey: ["renderResources"],
    queryFn: () => loadRenderResources(services),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
