in: GB
source: { name: GOV.UK, url: "https://www.gov.uk/check-uk-visa", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: The Common Travel Area lets Irish citizens come and stay freely, with no ETA.
    passports: IE
  - entry: eta
    days: 180
    note: >-
      Apply for the UK ETA in the official app or on GOV.UK, and allow three working days. Everyone needs their own,
      babies included, and it lasts two years or until the passport expires.
    passports: >-
      AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL PL PT RO SE SI SK efta gulf
      AD AG AR AU BB BN BR BS BZ CA CL CR FM GD GT GY HK IL JP KI KN KR MC MH MO MU MV MX MY NZ PA PE PG PW PY
      SB SC SG SM TO TV TW US UY VA VC WS
  - entry: visa
    note: Apply online for a Standard Visitor visa up to three months ahead. A decision usually takes about three weeks from your appointment.
    passports: >-
      AF AL AM AO AZ BA BD BF BI BJ BO BT BW BY CD CF CG CI CM CN CO CU CV DJ DM DO DZ EC EG ER ET FJ GA GE GH GM GN
      GQ GW HN HT ID IN IQ IR JM JO KE KG KH KM KP KZ LA LB LK LR LS LY MA MD ME MG MK ML MM MN MR MW MZ NA NE NG NP
      PH PK PS RS RU RW SD SL SN SO SR SS ST SV SY SZ TD TG TH TJ TL TM TN TR TT TZ UA UG UZ VE VN VU XK YE ZA ZM ZW
