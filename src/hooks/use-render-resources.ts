import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { loadRenderResources, type RenderResources } from "@/rendering/resources";

import { useServices } from "./use-services";

export function useRenderResourcesQuery(): UseQueryResult<RenderResources> {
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

/** Null until the fonts have loaded. */
export function useRenderResources(): RenderResources | null {
  return useRenderResourcesQuery().data ?? null;
}
