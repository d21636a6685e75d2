language: romanian
english: English is widely spoken in cities.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere in towns.
  cash: Carry lei for villages, markets and mountain huts.
tipping:
  restaurants: Leave about 10%. The bill usually has a line for it.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 10 lei.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in cities, but avoid village wells.
  vaccines: No vaccinations are required. Check your measles cover, and consider hepatitis A.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Private clinics are better equipped.
  pharmacies: A pharmacy is a farmacie, and non-stop means open all night.
customs:
  greeting: Shake hands and say bună ziua.
  dining: Hosts offer plum brandy and second helpings. Some menus price by 100 grams.
  dress: Cover shoulders and knees in monasteries.
  shopHours: Shopping centres open daily. Many castles and museums close on Mondays.
  alcohol: The drinking age is 18.
  manners:
    - Give flowers in odd numbers.
    - Romanian is a Latin language, so do not try Russian.
safety:
  overview: Romania is generally safe, with pickpockets and taxi scams the usual troubles.
  night: Centres are safe late, but take care around Bucharest's Gara de Nord.
  tips:
    - Never feed or stop for bears by the road.
    - Give sheepdogs a wide berth.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/romania", asOf: 2026-08 }
transport:
  taxis: Use Uber or Bolt, or check the rate on the taxi's door.
  driving: Traffic keeps to the right. You need a rovinietă road pass, and the alcohol limit is zero.
  trains: Trains are cheap but slow.
