import { queryOptions } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';
import type { Schemas } from '../../api/types';

export function buildCountriesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['categories', 'countries'],
    queryFn: () => getData(api.GET('/v1/categories/countries')),
  });
}

export function buildCountryQuery(api: ApiClient, countryCode: string) {
  return queryOptions({
    queryKey: ['categories', 'countries', countryCode],
    async queryFn() {
      const page = await getData(
        api.GET('/v1/categories/countries/{countryCode}', { params: { path: { countryCode } } }),
      );
      // The API client types the tuples of the map as arrays.
      return page as Schemas['CountryPage'];
    },
  });
}

export function buildBrandsQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['categories', 'brands'], queryFn: () => getData(api.GET('/v1/categories/brands')) });
}

export function buildBrandQuery(api: ApiClient, brandId: string) {
  return queryOptions({
    queryKey: ['categories', 'brands', brandId],
    queryFn: () => getData(api.GET('/v1/categories/brands/{brandId}', { params: { path: { brandId } } })),
  });
}
