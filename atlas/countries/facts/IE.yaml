english: English is spoken everywhere. Signs are also in Irish, and only in Irish in parts of the west.
weekend: [6, 7]
money:
  cards: Contactless cards work almost everywhere.
  cash: Keep some euros for rural pubs and buses. Northern Ireland uses pounds.
tipping:
  restaurants: Leave 10 to 15% for table service. There is no tip at the bar.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112", note: 999 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Public hospitals accept a European health card or proof of UK residence. Everyone else pays, so take travel insurance.
  pharmacies: Pharmacies, also called chemists, advise on minor illness.
customs:
  greeting: How are you is a greeting, and grand is the answer.
  dining: Order at the bar in a pub, and buy your round.
  dress: Dress is casual. Carry a waterproof in any month.
  shopHours: Shops open daily, from about noon on Sundays.
  alcohol: The drinking age is 18. Shops stop selling alcohol at 10 pm.
  smoking: Smoking is banned in pubs and all other workplaces.
  manners:
    - Do not call Ireland British.
    - Thank the driver as you leave a bus.
safety:
  overview: Ireland is generally safe, with some phone and bag theft in Dublin.
  night: Central Dublin can be rough at closing time, so keep to main streets.
  tips:
    - Stay well back from cliff edges in wind.
    - Leave nothing in a car at beauty spots.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/ireland", asOf: 2026-08 }
transport:
  taxis: Freenow and Uber call licensed, metered taxis.
  driving: Traffic keeps to the left. Rural roads are narrow, and limits are in kilometres an hour.
  trains: Irish Rail fans out from Dublin and is cheaper online.
