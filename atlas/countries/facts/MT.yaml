english: English is official and spoken by almost everyone.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep a few euros for pastizzi shops and harbour boats.
tipping:
  restaurants: Leave 5 to 10% unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is desalinated and safe, though many people dislike the taste.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: Every town has a pharmacy, and they take turns to open on Sundays.
customs:
  greeting: Shake hands and say hello or bonġu.
  dining: Portions are large, and Sunday lunch needs booking.
  dress: Cover shoulders and knees in churches. Swimwear in the street can be fined.
  shopHours: Village shops close from about 1 to 4 pm and on Sundays.
  alcohol: The drinking age is 17, and some towns ban street drinking.
  manners:
    - Topless sunbathing is illegal.
    - Put out your hand, or the bus will not stop.
safety:
  overview: Malta is safe, with some pickpocketing on buses.
  night: Towns are safe late, though Paceville gets rowdy.
  tips:
    - Stay out of the sea off rocky coasts in wind.
    - Keep back from crumbling cliff edges.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/malta", asOf: 2026-08 }
transport:
  taxis: Bolt, eCabs and Uber cost less than white taxis.
  driving: Traffic keeps to the left. Roads are narrow and congested.
  trains: There are no trains, but buses and ferries reach everywhere.
