name: Victoria
aka: [Victoria BC]
depth: short
country: CA
region: north-america
timeZone: America/Vancouver
at: [48.4235, -123.3680]
categories: [city]
tagline: Gardens, floatplanes and orcas
expect: "British Columbia's small island capital has Canada's mildest winters and flowers from February. The tearoom Englishness is partly for show, and the Coast Salish and Chinese histories are as interesting. The sea is too cold to swim, and summer ferries need booking if you bring a car."
highlights: [The sunken quarry at Butchart Gardens, Whales in the Salish Sea, The harbour lit at night]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [8, 9, 11, 14, 17, 20, 22, 22, 19, 14, 10, 8]
  lowC: [3, 3, 4, 6, 8, 11, 12, 12, 10, 7, 5, 3]
  rainDays: [14, 11, 11, 8, 6, 5, 3, 3, 5, 10, 15, 15]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 11, advice: "Downtown is walkable and has good cycle lanes. Ask the bus driver for a day pass, with exact cash; route 75 goes to Butchart.", links: [[Inner Harbour, Brentwood Bay, bus, 60]] }
areas:
  - { name: Inner Harbour, aka: [Downtown], at: [48.4235, -123.3690], stay: true, about: "The waterfront and gold-rush streets." }
  - { name: James Bay, at: [48.4160, -123.3750], stay: true, about: "Wooden houses between harbour and strait." }
  - { name: Rockland, at: [48.4220, -123.3450], about: "Mansions among Garry oaks." }
  - { name: Brentwood Bay, at: [48.5650, -123.4550], about: "Farmland on the Saanich Peninsula." }
hubs:
  - { name: Victoria Airport, is: airport, code: YYJ, at: [48.6405, -123.4305], by: taxi, minutes: 35, how: "Cabs wait outside, and buses involve a change." }
  - { name: Swartz Bay ferry terminal, is: port, at: [48.6885, -123.4110], by: bus, minutes: 60, how: "Express bus 70 meets boats from Vancouver." }
dishes:
  - { name: a Nanaimo bar, for: snack, diets: [vegetarian], about: "Coconut crumb, custard icing and chocolate." }
  - { name: candied salmon, for: snack, about: "Smoked strips glazed with maple." }
  - { name: spot prawns, for: meal, about: "Landed live for a few weeks from May." }
sights:
  - { name: Butchart Gardens, is: garden, area: Brentwood Bay, at: [48.5650, -123.4690], fame: 5, minutes: 170, tags: [nature], setting: outdoor, price: 3, hours: "09:00-15:30; Apr-Sep 09:00-17:00; Jan 7-Feb We-Su 09:00-15:30", kids: great,
      why: "A worked-out quarry filled with flowers", about: "A cement maker's wife began carting in soil over a century ago." }
  - { name: Inner Harbour causeway, is: quarter, area: Inner Harbour, at: [48.4220, -123.3695], fame: 5, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Domes outlined in light bulbs", about: "Buskers play below the Empress hotel." }
  - { name: Royal BC Museum, aka: [Royal British Columbia Museum], is: museum, area: Inner Harbour, at: [48.4197, -123.3674], fame: 4, minutes: 120, tags: [history, science], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "A woolly mammoth and a mock old town", about: "Some galleries are being reworked; the poles outside are always on view." }
  - { name: Whale-watching trip, is: boat, area: Inner Harbour, at: [48.4235, -123.3705], fame: 4, minutes: 210, tags: [animals], setting: outdoor, price: 4, hours: "Apr-Oct 09:30-13:00,13:30-17:00", book: required, kids: great,
      why: "Orcas and humpbacks in the strait", about: "Covered boats suit children better than open inflatables." }
  - { name: Parliament Buildings, aka: [British Columbia Parliament Buildings], is: landmark, area: Inner Harbour, at: [48.4196, -123.3703], fame: 4, minutes: 45, tags: [architecture, history], setting: indoor, price: 0, hours: "Mo-Fr 09:00-16:30",
      why: "Designed by a 25-year-old", about: "Visitors may wander the rotunda after a bag check." }
  - { name: Craigdarroch Castle, is: palace, area: Rockland, at: [48.4226, -123.3437], fame: 4, minutes: 70, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Su 10:00-16:00", effort: moderate,
      why: "A coal baron's oak and stained glass", about: "He died just before it was finished." }
  - { name: Beacon Hill Park, is: park, area: James Bay, at: [48.4130, -123.3640], fame: 4, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Peacocks and camas meadows", about: "It slopes down to cliffs facing the Olympic Mountains." }
  - { name: Fan Tan Alley, aka: [Chinatown], is: quarter, area: Inner Harbour, at: [48.4290, -123.3680], fame: 4, minutes: 40, tags: [history, shopping], setting: outdoor, price: 0, hours: "10:00-17:30",
      why: "Canada's narrowest street", about: "Small shops have replaced its gambling rooms." }
  - { name: Fisherman's Wharf, is: quarter, area: James Bay, at: [48.4228, -123.3830], fame: 3, minutes: 45, tags: [local-life], setting: outdoor, price: 0, daylight: true, hours: "09:00-20:00",
      why: "A village of floating houses", about: "Tiny harbour ferries call here in season." }
  - { name: Ogden Point Breakwater, is: viewpoint, area: James Bay, at: [48.4145, -123.3850], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "Walk half a mile out to sea", about: "Otters and divers use the kelp alongside." }
  - { name: Art Gallery of Greater Victoria, is: gallery, area: Rockland, at: [48.4218, -123.3478], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "We-Sa 10:00-17:00; Su 12:00-17:00",
      why: "Emily Carr's swirling forests", about: "A Shinto shrine stands in the garden." }
  - { name: Victoria Butterfly Gardens, is: zoo, area: Brentwood Bay, at: [48.5635, -123.4400], fame: 2, minutes: 60, tags: [animals], setting: indoor, price: 2, hours: "10:00-16:00", kids: great,
      why: "A warm jungle for a wet day", about: "Tortoises and parrots roam loose." }
eateries:
  - { name: Red Fish Blue Fish, area: Inner Harbour, at: [48.4243, -123.3707], cuisine: [seafood], price: 2, serves: [lunch], hours: "Mar 15-Oct 11:00-16:00",
      why: "Halibut from a container on the pier" }
  - { name: Il Terrazzo, area: Inner Harbour, at: [48.4273, -123.3690], cuisine: [italian], price: 3, serves: [dinner], hours: "17:00-21:00", book: advised,
      why: "Courtyard hearths off Waddington Alley" }
  - { name: Pagliacci's, area: Inner Harbour, at: [48.4240, -123.3667], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-21:30",
      why: "Cramped, loud and generous with bread" }
  - { name: Spinnakers, area: Inner Harbour, at: [48.4292, -123.3850], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00",
      why: "A pioneering brewpub on the far shore" }
