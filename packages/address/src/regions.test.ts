import { describe, expect, test } from 'vitest';
import {
  checkRegion,
  findCity,
  listCities,
  listDistricts,
  listProvinces,
  regionByCode,
  REMOTE_PROVINCE_CODES,
} from './regions';

test('a region is found by its code, with its short and romanised names', () => {
  expect(regionByCode('650000')).toEqual({
    code: '650000',
    name: '新疆维吾尔自治区',
    shortName: '新疆',
    romanised: 'Xinjiang',
  });
  expect(
    ['610000', '610100', '310112', '422800'].map((code) => regionByCode(code).romanised),
  ).toEqual(['Shaanxi', "Xi'an", 'Minhang', 'Enshi']);
  expect(regionByCode('999999')).toBeNull();
});

test('the remote provinces are provinces', () => {
  expect(listProvinces().map(({ code }) => code)).toEqual(
    expect.arrayContaining([...REMOTE_PROVINCE_CODES]),
  );
});

describe('checkRegion', () => {
  test('accepts whatever the pickers offer, and gives the same codes', () => {
    const picked = listProvinces().flatMap((province) =>
      listCities(province.code).flatMap((city) =>
        listDistricts(city.code).map((district) => [province, city, district]),
      ),
    );
    const checked = picked.map(([province, city, district]) => {
      const region = checkRegion({
        province: province.name,
        city: city.name,
        district: district.name,
      });
      return `${region?.provinceCode},${region?.cityCode},${region?.districtCode}`;
    });
    expect(picked.length).toBeGreaterThan(3000);
    expect(checked).toEqual(picked.map((regions) => regions.map(({ code }) => code).join()));
  });

  test.each([
    ['北京市//朝阳区', { city: '北京市', districtCode: '110105' }],
    ['重庆市/重庆市/忠县', { cityCode: '500100' }],
    ['广东省/东莞市/', { district: '', districtCode: null }],
    ['海南省/万宁市/', { district: '万宁市' }],
    ['浙江省/杭州市/江干区', { districtCode: '330104' }],
  ])('completes %s', (names, expected) => {
    const [province, city, district] = names.split('/');
    expect(checkRegion({ province, city, district })).toMatchObject(expected);
  });

  test.each([
    '浙江省/杭州市/',
    '浙江省//西湖区',
    '浙江省/南京市/鼓楼区',
    '浙江省/杭州市/鄞州区',
    '广东省/东莞市/西湖区',
    '//',
  ])('refuses %s', (names) => {
    const [province, city, district] = names.split('/');
    expect(checkRegion({ province, city, district })).toBeNull();
  });
});

test.each([
  ['Hangzhou hub', '杭州市'],
  ['杭州转运中心', '杭州市'],
  ['义乌中转部', '金华市'],
  ['快件已到达【上海浦东集散中心】', '上海市'],
  ['Suzhou hub', undefined],
  ['杭州发往北京', undefined],
  ['南京路营业点', undefined],
  ['浙江', undefined],
  ['Sorting center', undefined],
])('the city of "%s" is %s', (text, city) => {
  expect(findCity(text)?.name).toBe(city);
});
