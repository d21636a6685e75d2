in: US PR VI
source: { name: US Department of State, url: "https://travel.state.gov/content/travel/en/us-visas/tourism-visit.html", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 180
    note: Canadians need no ESTA, but may have to register for a stay of 30 days or more.
    passports: CA
  - entry: visa-free
    passports: FM MH PW US
  - entry: eta
    days: 90
    note: >-
      Apply for an ESTA on the official site at least three days before you go, with a biometric passport. A past visit
      to Cuba, Iran or a few other countries, or a second nationality of one, can mean that you need a visa instead.
    passports: >-
      AT BE CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT SE SI SK efta
      AD AU BN CL GB IL JP KR MC NZ QA SG SM TW
  - entry: visa
    note: Apply for a B-2 visitor visa. It usually takes an interview, and the wait for one can run to months.
    passports: >-
      AE AL AM AR AZ BA BB BD BG BH BO BR BT BW BY BZ CM CN CO CR CY DO DZ EC EG ET FJ GE GH GT GY HK HN ID IN IQ JM
      JO KE KG KH KW KZ LB LK MA MD ME MK MN MO MU MV MX MY NA NI NP OM PA PE PH PK PY RO RS RU RW SA SC SV TH TJ TN
      TR TT UA UG UY UZ VN XK ZA
  - entry: visa
    note: Visitor visas have been suspended for most holders of this passport, so check before you book anything.
    passports: AF BI CG CU ER GQ HT IR LA LY MM NG SD SL SO SY TD TG VE YE
