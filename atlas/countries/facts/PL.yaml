language: polish
english: Younger people in cities speak good English.
weekend: [6, 7]
money:
  cards: Contactless cards work almost everywhere. Choose to pay in złoty.
  cash: Keep some złoty for toilets and markets, and compare rates before using a kantor.
tipping:
  restaurants: Leave about 10%. Saying thank you as you pay means keep the change.
  taxis: Round a taxi fare up.
  hotels: Give a porter 5 to 10 złoty.
emergency: { police: "997", ambulance: "999", fire: "998", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is an apteka.
customs:
  greeting: Say dzień dobry on entering a shop.
  dining: The main meal is in the afternoon. At a milk bar, order at the counter and clear your plate.
  dress: Dress modestly in churches and at memorials.
  shopHours: Most shops shut on most Sundays, though many Żabka stores open.
  alcohol: The drinking age is 18. Drinking in streets and parks is fined.
  manners:
    - Crossing on a red light is fined.
    - Call Auschwitz a Nazi German camp, never a Polish one.
safety:
  overview: Poland is safe, with some pickpocketing on trains and in old towns.
  night: Centres are safe late, but refuse invitations to strip clubs, which can empty your card.
  tips:
    - Validate your ticket as you board.
    - Parts of the border with Belarus are closed to visitors.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/poland", asOf: 2026-08 }
transport:
  taxis: Uber, Bolt and Freenow are cheap. Avoid unmarked cars at stations.
  driving: Traffic keeps to the right. Keep headlights on, and do not drink at all.
  trains: PKP Intercity links the cities, and seats are reserved.
