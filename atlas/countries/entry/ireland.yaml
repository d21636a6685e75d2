in: IE
source: { name: Irish Immigration Service, url: "https://www.irishimmigration.ie", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Ireland is outside the Schengen area, so these days are counted separately.
    passports: AE AR AU BR CA CL HK IL JP KR MX MY NZ SG TW US
  - entry: visa-free
    passports: AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK
  - entry: visa
    note: Apply online for an Irish short-stay visa. A Schengen visa is not valid here.
    passports: CN IN ZA
