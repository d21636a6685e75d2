name: Auckland
aka: [Tāmaki Makaurau]
depth: short
country: NZ
region: oceania
timeZone: Pacific/Auckland
at: [-36.8465, 174.7660]
categories: [city]
tagline: Two harbours and fifty volcanoes
expect: >-
  New Zealand's largest city is built over grassy volcanic cones, with islands a commuter ferry away and a strong Māori and Pacific character.
  The centre is ordinary, so get on the water or up a hill. Showers pass in any season and the sun burns quickly.
highlights: [The crater of Maungawhau, Māori carving at Auckland Museum, A ferry across the harbour]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [2, 4]
climate:
  highC: [24, 24, 23, 20, 18, 16, 15, 15, 17, 18, 20, 22]
  lowC: [16, 17, 15, 13, 11, 9, 8, 8, 10, 11, 13, 15]
  rainDays: [7, 7, 8, 10, 13, 15, 16, 15, 13, 11, 9, 9]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 19, accessMinutes: 11, advice: "Tap a bank card on buses, trains and most ferries. The Link buses loop round the inner suburbs.", links: [[City Centre, Devonport, ferry, 35], [Parnell, Devonport, ferry, 55], [Mount Eden, Devonport, ferry, 65], [Eastern Bays, Devonport, ferry, 60]] }
areas:
  - { name: City Centre, at: [-36.8480, 174.7600], stay: true, about: "Queen Street and the rebuilt wharves." }
  - { name: Parnell, at: [-36.8580, 174.7790], stay: true, about: "The oldest suburb, beside the Domain." }
  - { name: Mount Eden, at: [-36.8850, 174.7700], about: "Wooden villas between two big cones." }
  - { name: Devonport, at: [-36.8300, 174.7980], about: "A Victorian naval village on the North Shore." }
  - { name: Eastern Bays, at: [-36.8470, 174.8250], about: "Beaches along Tāmaki Drive." }
hubs:
  - { name: Auckland Airport, is: airport, code: AKL, at: [-37.0050, 174.7830], by: bus, minutes: 55, how: "Take the SkyDrive coach, or the AirportLink bus and a train from Puhinui." }
dishes:
  - { name: green-lipped mussels, for: meal, about: "Very large, and steamed or made into fritters." }
  - { name: a mince and cheese pie, for: snack, about: "Sold hot at every corner bakery." }
  - { name: hokey pokey ice cream, for: snack, diets: [vegetarian], about: "Vanilla with lumps of honeycomb toffee." }
sights:
  - { name: Sky Tower, is: viewpoint, area: City Centre, at: [-36.8485, 174.7622], fame: 5, minutes: 60, tags: [views], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Both coasts from one window", about: "Jumpers on wires drop past the main deck." }
  - { name: Auckland Museum, aka: [Auckland War Memorial Museum], is: museum, area: Parnell, at: [-36.8604, 174.7778], fame: 5, minutes: 150, tags: [history, art, science], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Māori and Pacific treasures", about: "It also covers volcanoes and wars; galleries close in turn for repairs." }
  - { name: Maungawhau, aka: [Mount Eden summit], is: viewpoint, area: Mount Eden, at: [-36.8775, 174.7643], fame: 5, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "07:00-20:30", best: sunset, effort: moderate, daylight: true,
      why: "A perfect grass crater over the city", about: "The bowl is sacred, so keep to the boardwalk." }
  - { name: Rangitoto ferry and summit walk, is: hike, area: City Centre, at: [-36.8428, 174.7670], fame: 4, minutes: 345, tags: [nature, views], setting: outdoor, price: 3, hours: "09:15-15:00", effort: hard, book: advised,
      why: "Lava fields only 600 years old", about: "The island has no shop or water, and you must not miss the last boat." }
  - { name: Auckland Art Gallery, aka: [Toi o Tāmaki], is: gallery, area: City Centre, at: [-36.8514, 174.7663], fame: 4, minutes: 90, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Portraits of tattooed chiefs", about: "Goldie, Lindauer and McCahon hang under a canopy of kauri wood." }
  - { name: North Head, aka: [Maungauika], is: park, area: Devonport, at: [-36.8278, 174.8120], fame: 4, minutes: 100, tags: [views, history], setting: outdoor, price: 0, hours: "06:00-20:00", kids: great, effort: moderate,
      why: "Gun tunnels to explore by torchlight", about: "It was fortified against the Russians, twenty minutes along the shore from the ferry." }
  - { name: Viaduct Harbour, aka: [Wynyard Quarter], is: quarter, area: City Centre, at: [-36.8425, 174.7600], fame: 4, minutes: 60, tags: [nightlife, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Bars among the racing yachts", about: "Fishing docks remade for the America's Cup." }
  - { name: One Tree Hill, aka: [Maungakiekie, Cornwall Park], is: park, area: Mount Eden, at: [-36.9000, 174.7831], fame: 3, minutes: 100, tags: [nature, history, views], setting: outdoor, price: 0, hours: "07:00-19:00", kids: great, effort: moderate,
      why: "Sheep grazing on a Māori fortress", about: "Terraces and food pits still shape the slopes." }
  - { name: New Zealand Maritime Museum, is: museum, area: City Centre, at: [-36.8418, 174.7635], fame: 3, minutes: 85, tags: [history, sport], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "From voyaging canoes to carbon hulls", about: "A rocking steerage cabin shows how settlers came." }
  - { name: Kelly Tarlton's Aquarium, is: aquarium, area: Eastern Bays, at: [-36.8458, 174.8172], fame: 3, minutes: 90, tags: [animals], setting: indoor, price: 3, hours: "10:00-16:00", kids: great,
      why: "King penguins in old sewage tanks", about: "Its diver founder pioneered the curved shark tunnel." }
  - { name: Mission Bay, is: beach, area: Eastern Bays, at: [-36.8478, 174.8315], fame: 3, minutes: 80, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Chips on the sand facing Rangitoto", about: "Its pōhutukawa trees flower red at Christmas." }
  - { name: Ponsonby Road, is: quarter, area: City Centre, at: [-36.8560, 174.7460], fame: 3, minutes: 70, tags: [shopping, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Local designers and flat whites", about: "A long ridge of cafés among restored cottages." }
  - { name: Waiheke Island ferry trip, aka: [Waiheke], is: boat, area: City Centre, at: [-36.8428, 174.7670], fame: 4, minutes: 390, tags: [food, beach, views], setting: outdoor, price: 3, hours: "09:00-19:00", daylight: true, book: advised, why: "Vineyards and coves forty minutes out", about: "Boats leave at least hourly, and buses meet them for Oneroa and Onetangi beach." }
eateries:
  - { name: Depot, area: City Centre, at: [-36.8490, 174.7626], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-21:00", why: "Oysters and fish sliders, no bookings" }
  - { name: Amano, area: City Centre, at: [-36.8444, 174.7705], cuisine: [italian], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-22:00", why: "Fresh pasta under dried flowers" }
  - { name: Federal Delicatessen, area: City Centre, at: [-36.8489, 174.7627], cuisine: [deli], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-21:00", why: "Pastrami and pie in diner booths" }
  - { name: Giapo, area: City Centre, at: [-36.8458, 174.7688], cuisine: [desserts], price: 2, serves: [snack], diets: [vegetarian], hours: "We-Su 14:00-22:00", kids: great, why: "Ice cream built like sculpture" }
