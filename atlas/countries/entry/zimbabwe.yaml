in: ZW
source: { name: Zimbabwe eVisa, url: "https://www.evisa.gov.zw", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Bring US dollars. Ask whether you qualify for the KAZA Univisa, which also covers Zambia.
    passports: AT AU BE BG BR CA CH CN CZ DE DK EE ES FI FR GB GR HR HU IE IN IT JP KR LT LU LV MX NL NO NZ PL PT RO SE SI SK US
  - entry: visa-free
    passports: CY MT SG ZA
