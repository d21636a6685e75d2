name: Nadi
aka: [Nandi, Denarau, Fiji]
depth: short
country: FJ
region: oceania
timeZone: Pacific/Fiji
at: [-17.7720, 177.4200]
categories: [beach]
rhythm: beach
tagline: The jetty for Fiji's islands
expect: >-
  Nadi is a sugar-cane town beside Fiji's main airport, with a gated resort island at Denarau.
  Its own beaches are grey and shallow, and the white sand is a boat ride away in the Mamanucas. Much closes on Sundays, and cyclones are possible from November to April.
highlights: [A day on a coral islet, Warm mud at Sabeto, A first bowl of kava]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [2, 4]
climate:
  highC: [32, 32, 31, 31, 30, 29, 29, 29, 29, 30, 31, 31]
  lowC: [23, 23, 23, 22, 20, 19, 18, 19, 19, 21, 22, 22]
  rainDays: [14, 15, 17, 11, 6, 4, 4, 4, 5, 7, 9, 11]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 30, accessMinutes: 8, advice: "Licensed taxis have plates beginning LT; ask for the meter or agree a fare. Island cruises usually include hotel pick-up." }
areas:
  - { name: Wailoaloa, at: [-17.7700, 177.4250], stay: true, about: "Budget hotels and bars between the beach and the main road." }
  - { name: Denarau, at: [-17.7720, 177.3780], stay: true, about: "Big resorts and the marina." }
  - { name: Nadi Town, at: [-17.8030, 177.4160], about: "One busy main street and the cane country south of it." }
  - { name: Sabeto, at: [-17.7100, 177.4650], about: "A green valley under a mountain ridge." }
hubs:
  - { name: Nadi Airport, is: airport, code: NAN, at: [-17.7530, 177.4510], by: taxi, minutes: 15, how: "Yellow airport taxis wait outside arrivals." }
dishes:
  - { name: kokoda, for: meal, about: "Raw fish in lime and coconut cream." }
  - { name: lovo, for: meal, about: "Meat, taro and parcels of leaves baked in an earth oven." }
  - { name: kava, for: drink, about: "A muddy, tongue-numbing root drink; clap once and drain the bowl." }
sights:
  - { name: South Sea Island cruise, is: boat, area: Denarau, at: [-17.7725, 177.3810], fame: 5, minutes: 345, tags: [beach, nature], setting: outdoor, price: 4, hours: "08:45-14:30", best: morning, book: required, kids: great,
      why: "A sand cay you can circle in five minutes", about: "The nearest of the Mamanucas is half an hour out, with snorkelling and lunch." }
  - { name: Garden of the Sleeping Giant, is: garden, area: Sabeto, at: [-17.7130, 177.4680], fame: 5, minutes: 75, tags: [nature], setting: outdoor, price: 2, hours: "Mo-Sa 09:00-17:00; Su 09:00-12:00",
      why: "A television star's orchids", about: "Raymond Burr's collection leads to lily ponds and a jungle boardwalk." }
  - { name: Sri Siva Subramaniya Temple, is: temple, area: Nadi Town, at: [-17.8072, 177.4150], fame: 4, minutes: 35, tags: [religion, art], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "South Indian gods in fresh paint", about: "Descendants of indentured cane workers built it; sarongs are lent." }
  - { name: Sabeto mud pools, is: spa, area: Sabeto, at: [-17.7170, 177.4830], fame: 4, minutes: 90, tags: [wellness], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Cake yourself, dry off and soak", about: "Village families run the hot springs, so bring cash and an old swimsuit." }
  - { name: Cloud 9 boat trip, is: boat, area: Denarau, at: [-17.7725, 177.3810], fame: 4, minutes: 360, tags: [beach, nightlife], setting: outdoor, price: 4, hours: "09:00-15:00", book: required, kids: dull,
      why: "A pizza bar moored on the reef", about: "People jump from its upper deck into very blue water." }
  - { name: Nadi Market, is: market, area: Nadi Town, at: [-17.8015, 177.4170], fame: 3, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 07:00-17:00", best: morning,
      why: "Pineapples and bundles of kava root", about: "Buy the root here if you plan to visit a village." }
  - { name: Wailoaloa Beach, is: beach, area: Wailoaloa, at: [-17.7650, 177.4230], fame: 3, minutes: 70, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Touch rugby against the sunset", about: "Bars on the dark sand put on fire dancing some nights." }
  - { name: Port Denarau, is: quarter, area: Denarau, at: [-17.7730, 177.3800], fame: 3, minutes: 60, tags: [shopping, nightlife], setting: mixed, price: 0, hours: "09:00-22:00", best: evening,
      why: "Live music beside the yachts", about: "An open-air arcade of shops and terraces." }
  - { name: Viseisei Village, aka: [Viseisei], is: quarter, area: Sabeto, at: [-17.6880, 177.4150], fame: 3, minutes: 45, tags: [history, local-life], setting: outdoor, price: 1, hours: "Mo-Sa 09:00-16:00",
      why: "Where the first canoes are said to have come", about: "Ask for a guide, take off your hat and cover your shoulders." }
  - { name: Vuda Marina, is: viewpoint, area: Sabeto, at: [-17.6810, 177.3870], fame: 2, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "10:00-21:00", best: sunset,
      why: "A round harbour of ocean-going boats", about: "Yachts sit out the cyclone season in pits dug ashore." }
  - { name: Namaka Market, is: market, area: Wailoaloa, at: [-17.7650, 177.4480], fame: 2, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 07:00-17:00",
      why: "Roti parcels and reef fish", about: "A suburban market on the airport road with few visitors." }
eateries:
  - { name: Nadina, area: Denarau, at: [-17.7728, 177.3803], cuisine: [fijian], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "Kokoda and fern shoots at the marina" }
  - { name: Indigo, area: Denarau, at: [-17.7730, 177.3805], cuisine: [indian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00", why: "Crab masala on the quay" }
  - { name: Tu's Place, area: Wailoaloa, at: [-17.7790, 177.4320], cuisine: [fijian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-21:00", why: "Huge island plates in Martintar" }
  - { name: The Boatshed, area: Sabeto, at: [-17.6815, 177.3860], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Grilled fish by the channel at Vuda" }
