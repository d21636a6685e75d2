name: Yellowstone
aka: [Yellowstone National Park, West Yellowstone]
depth: full
country: US
region: north-america
timeZone: America/Denver
at: [44.9765, -110.7005]
categories: [adventure]
rhythm: nature
tagline: Geysers, bison and long empty roads
expect: >-
  Yellowstone is a volcanic plateau the size of Corsica, with half the world's geysers and big herds beside a figure-of-eight road.
  Expect hours of driving each day, little phone signal, plain food and lodges that fill a year ahead.
  Most roads are open only from May to October; in winter stay at Mammoth or Gardiner, as cars can use just the northern road.
  Visitors from abroad pay a large surcharge on the entry fee.
highlights: [Old Faithful and its neighbours, Grand Prismatic Spring from the overlook, The Lower Falls from Artist Point, Wolves at dawn in Lamar Valley]
bestMonths: [6, 7, 8, 9]
nights: [3, 6]
climate:
  highC: [-3, -1, 3, 7, 12, 18, 23, 23, 17, 9, 1, -4]
  lowC: [-17, -17, -13, -8, -3, 1, 4, 3, -2, -6, -12, -17]
  rainDays: [12, 10, 10, 10, 11, 11, 8, 8, 7, 8, 10, 12]
transport:
  mode: car
  kmh: 45
  accessMinutes: 10
  advice: >-
    There is no public transport, so bring a car, fill up when you can and download maps first. Bison jams add half an hour without warning.
    Stay on the boardwalks, keep 25 metres from bison and 100 from bears, and carry bear spray on trails.
  links: [[Canyon, Geyser basins, car, 75], [Canyon, Mammoth, car, 60], [Canyon, Northern Range, car, 65], [Canyon, West Yellowstone, car, 70], [Lake, Geyser basins, car, 60], [Mammoth, Geyser basins, car, 90], [Mammoth, Norris, car, 40], [Mammoth, Northern Range, car, 55], [Mammoth, Lake, car, 100], [Northern Range, Geyser basins, car, 135], [West Yellowstone, Geyser basins, car, 55], [Mammoth, West Yellowstone, car, 85], [Northern Range, Lake, car, 100], [Northern Range, Norris, car, 85], [Lake, West Yellowstone, car, 100]]
areas:
  - { name: Canyon, aka: [Canyon Village], at: [44.7345, -110.4905], stay: true, about: "The largest group of lodges, central for a summer stay but shut from mid-October to mid-May." }
  - { name: Geyser basins, at: [44.4800, -110.8350], stay: true, about: "The steaming Firehole valley around Old Faithful." }
  - { name: Norris, at: [44.7263, -110.7030], about: "A crossroads on the park's hottest ground." }
  - { name: Mammoth, aka: [Gardiner], at: [44.9765, -110.7005], stay: true, about: "Park headquarters and the gate town below, open all year." }
  - { name: Northern Range, aka: [Tower-Roosevelt], at: [44.9100, -110.3300], about: "Open sagebrush valleys with the most wildlife." }
  - { name: Lake, aka: [Grant Village], at: [44.5300, -110.4300], stay: true, about: "The forested shore of a cold inland sea." }
  - { name: West Yellowstone, at: [44.6600, -111.1020], stay: true, about: "A grid of motels and diners at the busiest gate." }
hubs:
  - { name: Bozeman Airport, is: airport, code: BZN, at: [45.7772, -111.1530], by: car, minutes: 105, how: "Drive by Livingston and Paradise Valley to the North Entrance." }
  - { name: Jackson Hole Airport, is: airport, code: JAC, at: [43.6073, -110.7377], by: car, minutes: 225, how: "Head north through Grand Teton, on a road open from mid-May to October." }
dishes:
  - { name: bison chilli, for: meal, about: "Made with ranched meat, never the park's own herds." }
  - { name: pan-fried trout, for: meal, about: "Usually rainbow trout from the spring-fed farms of Idaho." }
  - { name: an elk burger, for: meal, about: "Lean, mild game that is best not overcooked." }
  - { name: huckleberry ice cream, for: snack, diets: [vegetarian], about: "Purple with a tart wild berry, and sold at every general store." }
  - { name: Moose Drool, for: drink, about: "Montana's best-known brown ale." }
sights:
  - { name: Old Faithful, is: nature, area: Geyser basins, at: [44.4605, -110.8281], fame: 5, minutes: 60, tags: [nature, science], setting: outdoor, price: 0, hours: "Apr 22-Oct 24/7", kids: great,
      why: "Forty metres high, every 90 minutes", about: "Rangers post the next eruption to within ten minutes, and benches ring the cone." }
  - { name: Grand Prismatic Spring, is: nature, area: Geyser basins, at: [44.5282, -110.8362], fame: 5, minutes: 55, tags: [nature, science], setting: outdoor, price: 0, hours: "Apr 22-Oct 24/7", best: afternoon,
      why: "A rainbow pool 110 metres across", about: "A boardwalk crosses orange mats of microbes at the rim of the country's largest hot spring.", tip: "Steam hides the colours on cool mornings." }
  - { name: Artist Point, aka: [Grand Canyon of the Yellowstone], is: viewpoint, area: Canyon, at: [44.7205, -110.4797], fame: 5, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "May-Oct 24/7", best: morning, daylight: true,
      why: "The Lower Falls between yellow walls", about: "The South Rim's last lookout faces straight up the canyon." }
  - { name: Lamar Valley, is: nature, area: Northern Range, at: [44.8960, -110.2350], fame: 5, minutes: 150, tags: [animals, nature], setting: outdoor, price: 0, hours: "24/7", best: morning, kids: great,
      why: "Bison herds, and wolves with luck", about: "Pull-outs overlook a broad grassland where watchers set up telescopes at first light." }
  - { name: Mammoth Hot Springs Terraces, aka: [Mammoth Hot Springs], is: nature, area: Mammoth, at: [44.9720, -110.7045], fame: 4, minutes: 90, tags: [nature, science], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A hillside of dripping white stone", about: "Stairs climb among travertine ledges whose springs move from year to year." }
  - { name: Upper Geyser Basin walk, aka: [Morning Glory Pool], is: hike, area: Geyser basins, at: [44.4625, -110.8295], fame: 4, minutes: 130, tags: [nature, science], setting: outdoor, price: 0, hours: "Apr 22-Oct 24/7",
      why: "The densest geyser field on earth", about: "Five level kilometres pass Castle, Grand and Riverside on the way to Morning Glory Pool and back." }
  - { name: Grand Prismatic Overlook, is: hike, area: Geyser basins, at: [44.5153, -110.8326], fame: 4, minutes: 65, tags: [views], setting: outdoor, price: 0, hours: "May 28-Oct 24/7", effort: moderate,
      why: "All the spring's rings from above", about: "A short climb branches off the Fairy Falls trail." }
  - { name: Norris Geyser Basin, is: nature, area: Norris, at: [44.7263, -110.7030], fame: 4, minutes: 100, tags: [nature, science], setting: outdoor, price: 0, hours: "Apr 22-Oct 24/7",
      why: "Acid pools and the tallest geyser", about: "Two loops cover pale Porcelain Basin and Steamboat, whose big eruptions are rare." }
  - { name: Hayden Valley, is: nature, area: Canyon, at: [44.6600, -110.4680], fame: 4, minutes: 65, tags: [animals, views], setting: outdoor, price: 0, hours: "May 10-Oct 24/7", best: sunset,
      why: "Bison and grizzlies along the river", about: "The road crosses an old lake bed where animals come out towards dusk." }
  - { name: West Thumb Geyser Basin, is: nature, area: Lake, at: [44.4160, -110.5735], fame: 4, minutes: 55, tags: [nature, views], setting: outdoor, price: 0, hours: "May 15-Oct 24/7",
      why: "Deep blue springs on the lake shore", about: "An easy boardwalk passes Abyss Pool and a cone in which anglers once cooked their catch." }
  - { name: Old Faithful Inn, is: landmark, area: Geyser basins, at: [44.4598, -110.8312], fame: 4, minutes: 45, tags: [architecture, history], setting: indoor, price: 0, hours: "May 10-Oct 8 07:00-22:00", best: evening,
      why: "A seven-storey lobby made of logs", about: "Balconies of twisted pine surround a huge stone chimney in the hotel of 1904." }
  - { name: Brink of the Lower Falls, is: hike, area: Canyon, at: [44.7197, -110.4970], fame: 3, minutes: 50, tags: [views, nature], setting: outdoor, price: 0, hours: "May 25-Oct 15 24/7", effort: hard,
      why: "Stand where the river tips over", about: "Paved switchbacks drop to a platform at the lip of a 94-metre fall." }
  - { name: Fountain Paint Pot, is: nature, area: Geyser basins, at: [44.5485, -110.8075], fame: 3, minutes: 40, tags: [nature, science], setting: outdoor, price: 0, hours: "Apr 22-Oct 24/7", kids: great,
      why: "Plopping mud and a tireless geyser", about: "One short loop has all four kinds of thermal feature." }
  - { name: Mud Volcano, is: nature, area: Lake, at: [44.6247, -110.4335], fame: 3, minutes: 40, tags: [nature, science], setting: outdoor, price: 0, hours: "May 10-Oct 24/7", kids: great,
      why: "A cave that growls and stinks", about: "Dragon's Mouth Spring belches beside grey cauldrons where bison like to lie." }
  - { name: Tower Fall, is: viewpoint, area: Northern Range, at: [44.8922, -110.3872], fame: 3, minutes: 25, tags: [views, nature], setting: outdoor, price: 0, hours: "May 28-Oct 10 24/7", daylight: true,
      why: "A waterfall among volcanic spires", about: "The overlook is a two-minute walk behind the store." }
  - { name: Mount Washburn trail, is: hike, area: Canyon, at: [44.7850, -110.4535], fame: 3, minutes: 240, tags: [views, adventure, animals], setting: outdoor, price: 0, hours: "Jul-Sep 10 24/7", effort: hard, best: morning,
      why: "A fire lookout at 3,100 metres", about: "An old wagon road climbs from Dunraven Pass through flowers and bighorn sheep.", tip: "Be off the top before the afternoon thunderstorms." }
  - { name: Grizzly and Wolf Discovery Center, is: zoo, area: West Yellowstone, at: [44.6565, -111.0985], fame: 3, minutes: 100, tags: [animals], setting: mixed, price: 2, hours: "Apr 22-Oct 09:00-16:00; May 20-Sep 09:00-18:00", kids: great,
      why: "Rescued bears, close and certain", about: "Animals that cannot be released forage for hidden food, with otters indoors." }
  - { name: Yellowstone Lake cruise, is: boat, area: Lake, at: [44.5335, -110.4390], fame: 2, minutes: 75, tags: [views, history], setting: mixed, price: 2, hours: "Jun 18-Sep 5 09:00-17:30", book: advised,
      why: "An hour afloat at 2,357 metres", about: "The Lake Queen leaves Bridge Bay to circle Stevenson Island and a wrecked steamer." }
  - { name: Canyon Visitor Education Center, is: museum, area: Canyon, at: [44.7348, -110.4918], fame: 2, minutes: 45, tags: [science], setting: indoor, price: 0, hours: "May 15-Oct 10 09:00-17:00", kids: great,
      why: "The supervolcano explained", about: "A room-sized relief model shows the caldera that you are standing beside." }
  - { name: Albright Visitor Center, aka: [Fort Yellowstone], is: museum, area: Mammoth, at: [44.9765, -110.6995], fame: 2, minutes: 45, tags: [history, animals], setting: indoor, price: 0, hours: "09:00-16:30; Dec 25 off",
      why: "When the cavalry ran the park", about: "Displays fill the bachelor officers' quarters, and elk graze the parade ground." }
  - { name: Mammoth Hotel Map Room, is: landmark, area: Mammoth, at: [44.9767, -110.7015], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 0, hours: "May-Oct,Dec 20-Feb 08:00-21:30", best: evening,
      why: "A nightcap under a marquetry map", about: "The hotel's 1930s lounge has a wall-sized United States inlaid in fifteen woods." }
  - { name: Roosevelt Arch, is: landmark, area: Mammoth, at: [45.0295, -110.7087], fame: 3, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The 1903 gateway at Gardiner", about: "Stagecoaches from the railway passed under its promise of a park for the people." }
  - { name: Artists Paintpots, is: hike, area: Norris, at: [44.6963, -110.7410], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "May-Oct 24/7", effort: moderate,
      why: "Pastel pools and spitting clay", about: "A path through young pines loops up a steaming hillside." }
  - { name: Undine Falls, is: viewpoint, area: Mammoth, at: [44.9435, -110.6390], fame: 2, minutes: 15, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A roadside fall that half freezes", about: "Lava Creek drops in tiers over basalt beside the all-year road." }
eateries:
  - { name: Old Faithful Inn Dining Room, area: Geyser basins, at: [44.4596, -110.8314], cuisine: [american], price: 3, serves: [breakfast, lunch, dinner], hours: "May 10-Oct 8 06:30-10:00,11:30-14:30,17:00-21:30", book: advised, why: "Buffets under the log rafters" }
  - { name: Old Faithful Lodge Cafeteria, area: Geyser basins, at: [44.4595, -110.8260], cuisine: [american], price: 1, serves: [lunch, dinner], hours: "May 20-Sep 11:30-20:00", kids: great, why: "A tray meal with a geyser view" }
  - { name: Obsidian Dining Room, area: Geyser basins, at: [44.4570, -110.8297], cuisine: [american], price: 3, serves: [breakfast, dinner], hours: "May-Oct 15 06:30-10:00,17:00-21:30", why: "Bison short ribs at the Snow Lodge" }
  - { name: Geyser Grill, area: Geyser basins, at: [44.4572, -110.8290], cuisine: [burgers], price: 1, serves: [lunch], hours: "Apr 28-Oct 11:00-17:00", why: "Quick burgers between eruptions" }
  - { name: Canyon Lodge Eatery, area: Canyon, at: [44.7340, -110.4900], cuisine: [american], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "May 22-Oct 10 06:30-10:00,11:30-15:00,16:30-21:30", kids: great, why: "Rice bowls in a 1950s-style hall" }
  - { name: Canyon General Store, area: Canyon, at: [44.7350, -110.4902], cuisine: [american], price: 1, serves: [lunch, snack], hours: "May 22-Sep 20 11:00-17:00", why: "Sandwiches and huckleberry scoops" }
  - { name: Lake Hotel Dining Room, area: Lake, at: [44.5498, -110.4002], cuisine: [american], price: 4, serves: [lunch, dinner], hours: "May 20-Oct 3 11:30-14:30,17:00-21:30", book: required, why: "The park's one formal dinner" }
  - { name: Grant Village Dining Room, area: Lake, at: [44.3915, -110.5555], cuisine: [american], price: 3, serves: [breakfast, dinner], hours: "Jun-Sep 20 06:30-10:00,17:00-21:30", why: "Trout, and the lake through the pines" }
  - { name: Mammoth Hotel Dining Room, area: Mammoth, at: [44.9762, -110.7020], cuisine: [american], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "May-Oct 10,Dec 20-Feb 07:00-10:00,11:30-14:30,17:30-20:00", why: "Montana produce, with elk outside" }
  - { name: Terrace Grill, area: Mammoth, at: [44.9759, -110.7022], cuisine: [burgers], price: 1, serves: [lunch], hours: "May-Oct 8 11:00-17:00", why: "Counter food near the terraces" }
  - { name: Roosevelt Lodge Dining Room, area: Northern Range, at: [44.9128, -110.4168], cuisine: [barbecue], price: 2, serves: [breakfast, lunch, dinner], hours: "Jun 10-Aug 07:00-10:00,11:30-21:00", why: "Ribs, beans and porch rockers" }
  - { name: Wonderland Cafe, area: Mammoth, at: [45.0312, -110.7065], cuisine: [american], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Su 12:00-20:00", why: "Elk chilli macaroni in Gardiner" }
  - { name: The Corral, area: Mammoth, at: [45.0345, -110.7130], cuisine: [burgers], price: 2, serves: [lunch, dinner], hours: "May-Sep 11:00-21:00", kids: great, why: "Gardiner's old drive-in burger stand" }
  - { name: Running Bear Pancake House, area: West Yellowstone, at: [44.6605, -111.1095], cuisine: [american], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-13:30", kids: great, why: "Pancakes as wide as the plate" }
  - { name: Wild West Pizzeria, area: West Yellowstone, at: [44.6603, -111.0985], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00", why: "Pizza with a saloon attached" }
  - { name: Madison Crossing Lounge, area: West Yellowstone, at: [44.6607, -111.1015], cuisine: [american], price: 3, serves: [dinner], hours: "May 15-Oct 15 17:00-21:00", book: advised, why: "Steaks in the old first-grade room" }
dayTrips:
  - { name: Grand Teton National Park, at: [43.7900, -110.6500], by: car, minutes: 195, around: car, how: "Leave by the South Entrance; the second park has its own fee. It is over three hours each way from Mammoth, and half that from the lake.", about: "A wall of granite peaks rising straight from lakes and sagebrush.",
      sights: [
        { name: Jenny Lake and Hidden Falls, is: hike, at: [43.7515, -110.7225], fame: 4, minutes: 160, tags: [nature, views], setting: outdoor, price: 2, hours: "May 20-Sep 10:00-16:00; Jun 10-Aug 07:00-19:00", effort: moderate, kids: great, why: "A boat and a walk under the Tetons", about: "The shuttle crosses to a short trail that goes on to Inspiration Point." },
        { name: Oxbow Bend, is: viewpoint, at: [43.8662, -110.5475], fame: 3, minutes: 25, tags: [views, animals], setting: outdoor, price: 0, hours: "May 15-Oct 24/7", daylight: true, why: "Mount Moran in the Snake River", about: "Slow water draws moose, pelicans and tripods." },
        { name: Mormon Row, is: landmark, at: [43.6607, -110.6648], fame: 3, minutes: 35, tags: [history, views], setting: outdoor, price: 0, hours: "May 15-Oct 24/7", daylight: true, why: "Homestead barns against the peaks", about: "The Moulton brothers' farms stand along a gravel lane." } ],
      eateries: [ { name: Dornan's Pizza and Pasta, at: [43.6570, -110.7105], cuisine: [pizza], price: 2, serves: [lunch], diets: [vegetarian], hours: "May 15-Oct 11:30-17:00", why: "A roof deck facing the Grand" } ] }
  - { name: Cody, at: [44.5263, -109.0650], by: car, minutes: 195, around: car, how: "Cross Sylvan Pass to the East Entrance and follow the Shoshone River.", about: "The rodeo town that Buffalo Bill founded.",
      sights: [
        { name: Buffalo Bill Center of the West, is: museum, at: [44.5250, -109.0732], fame: 4, minutes: 180, tags: [history, art], setting: indoor, price: 2, hours: "May 10-Oct 08:00-17:00", why: "Five museums of the American West", about: "One roof covers Plains Indian cultures, Western painting, firearms, wildlife and the showman himself." },
        { name: Old Trail Town, is: museum, at: [44.5150, -109.1045], fame: 2, minutes: 60, tags: [history], setting: mixed, price: 2, hours: "May 15-Sep 08:00-18:00", kids: great, why: "Cabins used by Butch Cassidy's gang", about: "Frontier buildings gathered from across Wyoming line a single street." } ],
      eateries: [ { name: Irma Hotel, at: [44.5260, -109.0645], cuisine: [american], price: 2, serves: [lunch, dinner], hours: "11:00-20:30", why: "Prime rib at the cherrywood bar" } ] }
  - { name: Beartooth Highway, at: [44.9700, -109.5500], by: car, minutes: 140, around: car, how: "Leave by Cooke City on US 212. Snow can close the pass in any month.", about: "A road over tundra at more than 3,300 metres.",
      sights: [
        { name: Beartooth Pass, is: viewpoint, at: [44.9690, -109.4715], fame: 3, minutes: 45, tags: [views, animals], setting: outdoor, price: 0, hours: "Jun-Sep 24/7", daylight: true, why: "Snowbanks and mountain goats in July", about: "The summit looks over a plateau scattered with tarns." },
        { name: Beartooth Lake, is: nature, at: [44.9440, -109.5900], fame: 2, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "Jun 20-Sep 24/7", why: "A picnic under a red-banded butte", about: "Meadows and spruce edge the water; bring food and mosquito repellent." } ] }
