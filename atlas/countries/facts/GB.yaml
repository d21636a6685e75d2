english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Contactless cards and phones work nearly everywhere, and many places take no cash at all.
  cash: You can manage with no cash. Most cash machines at banks and supermarkets charge no fee of their own.
  taxes: Prices include VAT, and visitors cannot reclaim it on goods that they carry home from Great Britain.
tipping:
  restaurants: Restaurants often add a service charge of about 12.5%. If there is none, leave about 10%. Nobody tips at the bar of a pub.
  taxis: Round a taxi fare up to the next pound, or add about 10%.
  hotels: A pound or two a bag is usual for a porter.
emergency: { police: "999", ambulance: "999", fire: "999", note: "112 works too. For medical advice that can wait, ring 111." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink, and pubs and restaurants give it free.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Treatment in a hospital's emergency department, called A&E, is free, but most visitors pay if they are admitted, so take travel insurance.
  pharmacies: A pharmacy is also called a chemist. Boots and Superdrug are the big chains, and supermarkets sell simple painkillers.
customs:
  greeting: A hello or a handshake is enough. People say please, thank you and sorry far more often than you might expect.
  dining: In a pub you order and pay at the bar, and friends take turns to buy a round. Many kitchens close by ten.
  dress: Almost anything goes, though grand hotels and some clubs refuse sportswear. Carry a layer for rain in any month.
  shopHours: Shops open every day, but large ones in England and Wales for only six hours on Sundays. Nearly everything, trains included, stops on Christmas Day.
  alcohol: The drinking age is 18, and anyone who looks under 25 is asked for proof.
  smoking: Smoking is banned in all indoor public places and at stations.
  manners:
    - Join the back of any queue, and never push in.
    - Stand on the right on escalators, and let people off a train first.
safety:
  overview: The United Kingdom is safe for most visits. In big cities, watch for pickpockets in crowds and for thieves on bikes who snatch phones.
  night: City centres are busy at night and can be rowdy when the pubs close. Take only a licensed taxi or a minicab that you have booked.
  tips:
    - Traffic keeps to the left, so look right first when you cross.
    - Step away from the kerb before you use your phone.
advisory:
  score: 2
  reason: The reason given is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/united-kingdom", asOf: 2026-08 }
transport:
  taxis: Black cabs are metered and can be hailed when their light is on. Uber and Bolt work in most cities and usually cost less.
  driving: Traffic keeps to the left, signs are in miles, and many hire cars are manual. Central London has a daily congestion charge.
  trains: Long-distance trains are far cheaper with an Advance ticket, and National Rail lists every operator's times.
  bags: Big stations have left-luggage counters, and most museums turn away suitcases.
