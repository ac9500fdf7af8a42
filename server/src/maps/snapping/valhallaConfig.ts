const ROUTE_LIMITS = {
  max_distance: 250_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/** Valhalla's own generator needs Python. It insists on limits for services that we never call. */
export function valhallaConfig(graphFolder: string): object {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphFolder,
      concurrency: 2,
      max_cache_size: 100_000_000,
      hierarchy: false,
      shortcuts: false,
      data_processing: { use_admin_db: false },
    },
    meili: {
      mode: 'pedestrian',
      customizable: [],
      // Valhalla ignores sigma_z and beta in a request.
      default: {
        sigma_z: 10,
        beta: 3,
        gps_accuracy: 5,
        search_radius: 40,
        max_search_radius: 100,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        breakage_distance: 2000,
        interpolation_distance: 10,
        turn_penalty_factor: 100,
        geometry: false,
        route: true,
      },
      grid: { size: 500, cache_size: 10_000 },
    },
    loki: {
      actions: ['trace_attributes'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 0,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal' },
    service_limits: {
      pedestrian: {
        ...ROUTE_LIMITS,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      trace: {
        max_distance: 200_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 16_000,
        max_alternates: 1,
        max_alternates_shape: 100,
      },
      isochrone: {
        max_contours: 1,
        max_time_contour: 1,
        max_distance: 1,
        max_locations: 1,
        max_distance_contour: 1,
      },
      skadi: { max_shape: 1, min_resample: 10 },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 0,
      max_alternates: 0,
    },
  };
}
