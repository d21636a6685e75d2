name: Tahiti
aka: [Papeete, French Polynesia]
depth: short
country: PF
region: oceania
timeZone: Pacific/Tahiti
at: [-17.5400, -149.5680]
categories: [beach, adventure]
rhythm: beach
tagline: Black sand below waterfall valleys
expect: >-
  French Polynesia's main island is a steep green volcano with one road round it and a traffic-choked little capital.
  Beaches are mostly black, and the white-sand lagoons are on Moorea and beyond. Everything is expensive, and shops shut from Saturday noon until Monday.
highlights: [Papeete market early on Sunday, The wave at Teahupo'o, Raw fish in coconut milk]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [2, 4]
climate:
  highC: [31, 31, 32, 31, 30, 30, 29, 29, 29, 30, 30, 30]
  lowC: [24, 24, 25, 24, 23, 22, 22, 22, 22, 23, 24, 24]
  rainDays: [15, 13, 12, 9, 8, 6, 5, 5, 5, 8, 11, 15]
closingDays: Jan 1,May 1,Dec 25 off
transport:
  mode: car
  kmh: 34
  accessMinutes: 7
  advice: "Hire a car for the 115 km circuit, since taxis are costly and buses sparse. Places are located by kilometre posts from Papeete."
  links: [[Papeete, Tahiti Iti, car, 90], [West Coast, Tahiti Iti, car, 65], [North Coast, Tahiti Iti, car, 70]]
areas:
  - { name: Papeete, at: [-17.5400, -149.5680], stay: true, about: "The port and only real town." }
  - { name: West Coast, at: [-17.6600, -149.5950], stay: true, about: "The lagoon side, looking at Moorea." }
  - { name: North Coast, at: [-17.5150, -149.4600], about: "Wetter, with surf and few reefs." }
  - { name: Tahiti Iti, at: [-17.8450, -149.2670], about: "The rural peninsula where the road ends." }
hubs:
  - { name: Faa'a Airport, is: airport, code: PPT, at: [-17.5590, -149.6100], by: taxi, minutes: 15, how: "Taxis meet night flights and add a surcharge after eight." }
  - { name: Papeete ferry terminal, is: port, at: [-17.5365, -149.5690], by: walk, minutes: 8, how: "Moorea boats tie up a few blocks from the market." }
dishes:
  - { name: poisson cru, for: meal, about: "Raw tuna with lime, cucumber and fresh coconut milk." }
  - { name: poulet fafa, for: meal, about: "Chicken braised with young taro leaves." }
  - { name: firi firi, for: snack, diets: [vegetarian], about: "Figure-of-eight coconut doughnuts for Sunday breakfast." }
sights:
  - { name: Papeete Market, aka: [Marché de Papeete], is: market, area: Papeete, at: [-17.5398, -149.5672], fame: 5, minutes: 60, tags: [food, shopping, local-life], setting: indoor, price: 0, hours: "Mo-Fr 06:00-16:00; Sa 06:00-13:00; Su 04:00-09:00", best: morning,
      why: "Vanilla, parrotfish and flower crowns", about: "Food is downstairs, with pareos and pearls on the gallery." }
  - { name: Point Venus, aka: [Pointe Vénus], is: beach, area: North Coast, at: [-17.4945, -149.4945], fame: 5, minutes: 110, tags: [beach, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Black sand where Cook watched the sky", about: "A lighthouse and racing canoes stand under the ironwoods of Matavai Bay." }
  - { name: Teahupo'o taxi boat, is: boat, area: Tahiti Iti, at: [-17.8470, -149.2670], fame: 4, minutes: 80, tags: [sport, views], setting: outdoor, price: 3, hours: "08:00-16:00", book: advised,
      why: "Sit in the channel by the Olympic wave", about: "It breaks far out on the reef and is biggest from May to September." }
  - { name: Faarumai Waterfalls, is: nature, area: North Coast, at: [-17.5350, -149.3990], fame: 4, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "An 80-metre ribbon, minutes from a car", about: "The first fall is an easy walk, though paths close after heavy rain." }
  - { name: Museum of Tahiti and the Islands, aka: [Te Fare Iamanaha], is: museum, area: West Coast, at: [-17.6325, -149.6135], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "Tiki and canoes of five archipelagos", about: "The rebuilt hall stands in a garden by the sea." }
  - { name: Marae Arahurahu, is: ruins, area: West Coast, at: [-17.7050, -149.5770], fame: 3, minutes: 35, tags: [history, religion], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "A stone temple under the cliffs", about: "Dance troupes perform on the restored platform in July." }
  - { name: Mara'a Grottoes, is: nature, area: West Coast, at: [-17.7460, -149.5670], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Ferns dripping into a cave pool", about: "Gauguin wrote of swimming towards a back wall that never came closer." }
  - { name: Vaipahi Gardens, is: garden, area: West Coast, at: [-17.7600, -149.3900], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Lily ponds on the path of souls", about: "Signs explain how the dead were thought to be purified in these springs." }
  - { name: Vaiava Beach, aka: [PK18], is: beach, area: West Coast, at: [-17.6580, -149.5980], fame: 4, minutes: 130, tags: [beach, animals], setting: outdoor, price: 0, hours: "07:00-18:00", kids: great, everyDay: true,
      why: "The island's rare strip of pale sand", about: "Coral heads start in waist-deep water." }
  - { name: Pā'ōfa'i Gardens, is: park, area: Papeete, at: [-17.5435, -149.5740], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "06:00-20:00", best: sunset,
      why: "Outrigger crews training at dusk", about: "Lawns and playgrounds follow the harbour." }
  - { name: Papeete Cathedral, is: church, area: Papeete, at: [-17.5410, -149.5665], fame: 2, minutes: 20, tags: [religion, art], setting: indoor, price: 0, hours: "07:00-16:00",
      why: "A Christ child holding a breadfruit", about: "All the island's road distances are counted from this yellow church." }
eateries:
  - { name: Papeete roulottes, area: Papeete, at: [-17.5380, -149.5685], cuisine: [tahitian, chinese], price: 2, serves: [dinner], hours: "18:00-22:30", kids: great, why: "Food vans around Place Vai'ete" }
  - { name: Les 3 Brasseurs, area: Papeete, at: [-17.5368, -149.5672], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "11:00-23:00", why: "House beer and tarte flambée" }
  - { name: Café Maeva, area: Papeete, at: [-17.5397, -149.5670], cuisine: [tahitian], price: 2, serves: [breakfast, lunch], hours: "Mo-Fr 07:00-15:00; Sa 07:00-13:00", why: "Poisson cru above the market floor" }
  - { name: Le Lotus, area: West Coast, at: [-17.5725, -149.6195], cuisine: [french], price: 4, serves: [dinner], hours: "Tu-Sa 18:30-21:00", book: required, why: "An overwater room facing Moorea" }
