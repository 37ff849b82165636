import { queryOptions } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';

export function buildCountriesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['categories', 'countries'],
    queryFn: () => getData(api.GET('/v1/categories/countries')),
  });
}

export function buildCountryQuery(api: ApiClient, countryCode: string) {
  return queryOptions({
    queryKey: ['categories', 'countries', countryCode],
    queryFn: () => getData(api.GET('/v1/categories/countries/{countryCode}', { params: { path: { countryCode } } })),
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
