language: bulgarian
english: Younger people in cities speak English. Signs are often only in Cyrillic.
weekend: [6, 7]
money:
  cards: Cards work in cities and resorts, but not always in villages.
  cash: Bulgaria has used the euro since January 2026. Use cash machines at banks.
tipping:
  restaurants: Leave about 10% in restaurants, preferably in cash.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Resort clinics are usually private.
  pharmacies: A pharmacy is an apteka, and cities have some open all night.
customs:
  greeting: Shake hands and say dobar den.
  dining: A meal starts slowly, with salad and rakia.
  dress: Cover shoulders and knees in monasteries.
  shopHours: City shops open daily, and many museums close on Mondays.
  alcohol: The drinking age is 18.
  manners:
    - A nod can mean no and a shake yes, so listen for da or ne.
    - Give flowers in odd numbers.
safety:
  overview: Bulgaria is generally safe, with pickpockets and overcharging the usual troubles.
  night: Centres are safe in the evening. Check prices before ordering in resort clubs.
  tips:
    - Read the rate in a taxi's window, since rogue cabs copy the logos of honest firms.
    - Obey the flags on Black Sea beaches.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bulgaria", asOf: 2026-08 }
transport:
  taxis: There is no Uber. Book a yellow taxi by app or at the airport desk.
  driving: Traffic keeps to the right. You need an electronic vignette outside towns.
  trains: Trains are cheap but slower than buses.
