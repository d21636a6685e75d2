language: bosnian
english: Younger people in Sarajevo and Mostar speak good English.
weekend: [6, 7]
money:
  cards: Cards work in hotels and supermarkets, but many cafés and grills take only cash.
  cash: Carry convertible marks in small notes. The mark is fixed at about two to the euro.
tipping:
  restaurants: Round up in cafés and leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter two marks a bag.
emergency: { police: "122", ambulance: "124", fire: "123" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in the main towns, though not after floods.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Hospitals are basic outside the main cities. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is an apoteka, and cities have one open all night.
customs:
  greeting: Shake hands and say dobar dan.
  dining: Bosnian coffee is sipped slowly, and hosts keep offering more food.
  dress: Cover shoulders and knees in mosques, where women also cover their hair.
  shopHours: Most shops in Sarajevo and Mostar shut on Sundays.
  alcohol: The drinking age is 18. Some restaurants near mosques serve no alcohol.
  manners:
    - Let local people raise the war first.
    - Take off your shoes in homes.
safety:
  overview: Towns are generally safe, but landmines remain in parts of the countryside.
  night: Old town centres are lively and safe in the evening.
  tips:
    - Keep to marked paths and stay out of abandoned buildings.
    - Watch for pickpockets on Sarajevo's trams.
advisory:
  score: 2
  reason: The main concerns are crime and old landmines.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bosnia-and-herzegovina", asOf: 2026-08 }
transport:
  taxis: There is no Uber. Taxis are cheap, but see that the meter is on.
  driving: Traffic keeps to the right. Keep headlights on by day.
  trains: A scenic train links Sarajevo and Mostar, and buses go everywhere else.
