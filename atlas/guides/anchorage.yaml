name: Anchorage
depth: short
country: US
region: north-america
timeZone: America/Anchorage
at: [61.2170, -149.8930]
categories: [adventure]
rhythm: nature
tagline: Moose on the cycle path
expect: "Alaska's only real city is plain to look at, but mountains, glaciers and salmon streams begin at its edge. Summer has nineteen hours of sun and very high prices, while winter has under six. Carry bear spray on trails, give moose room, and never walk on the tidal mudflats."
highlights: [Cycling the Coastal Trail, The drive along Turnagain Arm, Alaska Native art in the museum]
bestMonths: [6, 7, 8]
nights: [2, 3]
climate:
  highC: [-5, -3, 1, 7, 14, 17, 19, 18, 13, 6, -2, -4]
  lowC: [-12, -10, -7, -1, 5, 9, 12, 10, 6, -1, -8, -10]
  rainDays: [5, 6, 4, 4, 4, 6, 8, 11, 11, 8, 7, 7]
closingDays: Dec 25 off
transport: { mode: car, kmh: 50, accessMinutes: 7, advice: "Downtown is walkable, but the rest needs a car, booked months ahead for summer. Hire bicycles near the Coastal Trail.", links: [[Downtown, Girdwood and Portage, car, 65]] }
areas:
  - { name: Downtown, at: [61.2170, -149.8930], stay: true, about: "A small grid above Cook Inlet." }
  - { name: Midtown and Spenard, at: [61.1880, -149.9200], stay: true, about: "Motels and diners towards the airport." }
  - { name: East side, at: [61.1600, -149.7400], about: "Suburbs climbing into the Chugach." }
  - { name: Turnagain Arm, at: [61.0400, -149.7700], about: "The fjord road south." }
  - { name: Girdwood and Portage, at: [60.8800, -149.0200], about: "A ski village and a glacier valley." }
hubs:
  - { name: Ted Stevens Airport, is: airport, code: ANC, at: [61.1740, -149.9820], by: taxi, minutes: 15, how: "Bus 40 is the cheap alternative to a cab." }
  - { name: Anchorage Depot, is: station, at: [61.2217, -149.8905], by: walk, minutes: 10, how: "It lies just downhill from the hotels." }
dishes:
  - { name: halibut and chips, for: meal, about: "Thick white chunks in beer batter." }
  - { name: reindeer sausage, for: snack, about: "Sold from carts with onions fried in cola." }
  - { name: sockeye salmon, for: meal, about: "Deep red and fresh from May to August." }
sights:
  - { name: Anchorage Museum, is: museum, area: Downtown, at: [61.2160, -149.8855], fame: 5, minutes: 150, tags: [art, history, science], setting: indoor, price: 2, hours: "Tu-Sa 10:00-18:00; Su 12:00-18:00; May-Sep 10:00-18:00", kids: great,
      why: "Gut parkas and masks sent home", about: "Hundreds of Native works are on long loan from the Smithsonian." }
  - { name: Tony Knowles Coastal Trail, is: hike, area: Downtown, at: [61.2185, -149.9070], fame: 5, minutes: 140, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Denali on the horizon, if you are lucky", about: "The paved path follows the inlet for eighteen kilometres." }
  - { name: Alaska Native Heritage Center, is: museum, area: East side, at: [61.2328, -149.7168], fame: 4, minutes: 150, tags: [history, music], setting: mixed, price: 3, hours: "May 15-Sep 10 09:00-17:00", kids: great,
      why: "Six kinds of house round a lake", about: "Young hosts demonstrate dances and high-kick games." }
  - { name: Flattop Mountain, aka: [Glen Alps], is: hike, area: East side, at: [61.1032, -149.6830], fame: 4, minutes: 190, tags: [views, adventure], setting: outdoor, price: 1, hours: "Jun-Sep 07:00-22:00", effort: hard,
      why: "Alaska's most climbed summit", about: "The last stretch is a hands-on scramble." }
  - { name: Alaska Wildlife Conservation Center, is: zoo, area: Girdwood and Portage, at: [60.8225, -148.9830], fame: 4, minutes: 110, tags: [animals], setting: outdoor, price: 3, hours: "Fr-Mo 10:00-15:00; May-Sep 09:00-18:00", kids: great,
      why: "Rescued bears and musk oxen", about: "Large paddocks lie at the head of the fjord." }
  - { name: Portage Glacier cruise, is: boat, area: Girdwood and Portage, at: [60.7740, -148.8400], fame: 4, minutes: 80, tags: [nature], setting: mixed, price: 3, hours: "May 25-Sep 7 10:10-11:30,11:40-13:00,13:10-14:30,14:40-16:00", book: advised,
      why: "An hour's boat ride to blue ice", about: "The glacier has retreated out of sight of the road." }
  - { name: Alyeska Aerial Tram, is: ride, area: Girdwood and Portage, at: [60.9705, -149.0965], fame: 3, minutes: 90, tags: [views], setting: mixed, price: 3, hours: "Jun-Sep 10:00-18:00; Dec 15-Apr 15 10:30-17:00",
      why: "Hanging glaciers from a ski deck", about: "The cabin rises 600 metres over rainforest." }
  - { name: Beluga Point, is: viewpoint, area: Turnagain Arm, at: [61.0072, -149.6940], fame: 3, minutes: 25, tags: [views, animals], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "White whales in late summer", about: "A tidal bore passes this lay-by after very low tides." }
  - { name: Potter Marsh, is: nature, area: Turnagain Arm, at: [61.0775, -149.8270], fame: 3, minutes: 50, tags: [animals, nature], setting: outdoor, price: 0, hours: "08:00-21:00",
      why: "Swans and eagles from a boardwalk", about: "The railway embankment created the wetland by accident." }
  - { name: Lake Hood, aka: [Lake Hood Seaplane Base], is: viewpoint, area: Midtown and Spenard, at: [61.1790, -149.9710], fame: 3, minutes: 35, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: great,
      why: "Floatplanes leaving for the bush", about: "In winter they swap floats for skis." }
  - { name: Alaska Zoo, is: zoo, area: East side, at: [61.1240, -149.7920], fame: 2, minutes: 100, tags: [animals], setting: outdoor, price: 2, hours: "10:00-16:00", kids: great,
      why: "Wolves that are livelier in snow", about: "Cold-climate species live along wooded paths." }
eateries:
  - { name: Moose's Tooth, area: Midtown and Spenard, at: [61.1905, -149.8688], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great,
      why: "Climbers' pizza and house beer" }
  - { name: Snow City Cafe, area: Downtown, at: [61.2185, -149.9030], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-14:30",
      why: "Eggs Benedict on salmon cakes" }
  - { name: Glacier Brewhouse, area: Downtown, at: [61.2177, -149.8970], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-21:00",
      why: "Alder-grilled fish by a big hearth" }
  - { name: Simon & Seafort's, area: Downtown, at: [61.2181, -149.9042], cuisine: [seafood, steakhouse], price: 4, serves: [dinner], hours: "16:00-21:00", book: advised,
      why: "Halibut with a window on the inlet" }
