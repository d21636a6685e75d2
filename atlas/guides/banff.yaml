name: Banff
aka: [Banff National Park, Lake Louise, Canadian Rockies]
depth: full
country: CA
region: north-america
timeZone: America/Edmonton
at: [51.1776, -115.5708]
categories: [adventure]
rhythm: nature
tagline: Turquoise lakes under limestone walls
expect: >-
  Banff is a busy small town inside Canada's oldest national park, with glacial lakes and trailheads strung along one highway.
  The lakes thaw only in June and freeze again by November, after which it is a ski resort. In summer rooms cost a fortune and car parks fill by 8.
  You need a park pass, and bear spray on the trails.
highlights: [Moraine Lake from the Rockpile, The walk to a tea house above Lake Louise, Glaciers along the Icefields Parkway, Catwalks in Johnston Canyon]
bestMonths: [6, 7, 8, 9]
nights: [4, 6]
climate:
  highC: [-3, 0, 4, 9, 15, 19, 22, 22, 17, 10, 1, -4]
  lowC: [-13, -12, -8, -3, 2, 6, 8, 7, 3, -1, -8, -13]
  rainDays: [6, 5, 6, 7, 9, 11, 10, 10, 8, 6, 6, 6]
transport:
  mode: car
  kmh: 50
  accessMinutes: 10
  advice: >-
    Roam buses link the town with the gondola, Canmore and Lake Louise, and a car covers the rest. Private cars are banned from Moraine Lake:
    reserve the Parks Canada shuttle when seats go on sale in spring, or two days ahead. Ask for winter tyres from November to April.
  links: [[Banff town, Lake Louise, car, 50], [Banff town, Valley of the Ten Peaks, bus, 95], [Lake Louise, Valley of the Ten Peaks, bus, 40], [Bow Valley Parkway, Valley of the Ten Peaks, bus, 80], [Canmore, Valley of the Ten Peaks, bus, 110], [Sulphur Mountain, Valley of the Ten Peaks, bus, 105], [Minnewanka, Valley of the Ten Peaks, bus, 105], [Sunshine, Valley of the Ten Peaks, bus, 95], [Canmore, Lake Louise, car, 65]]
areas:
  - { name: Banff town, at: [51.1776, -115.5708], stay: true, about: "Hotels and restaurants along one avenue, with the river at its end." }
  - { name: Sulphur Mountain, at: [51.1490, -115.5570], about: "The forested ridge south of town where the hot springs rise." }
  - { name: Minnewanka, at: [51.2400, -115.5050], about: "A loop road of lakes and picnic sites." }
  - { name: Bow Valley Parkway, at: [51.2454, -115.8400], about: "The slow old road to Lake Louise, partly closed to cars in spring and September." }
  - { name: Lake Louise, at: [51.4170, -116.2170], stay: true, about: "A small village, a grand hotel and the best-known trails." }
  - { name: Valley of the Ten Peaks, at: [51.3276, -116.1818], about: "A high valley reached only by shuttle, from June to mid-October." }
  - { name: Sunshine, at: [51.1152, -115.7630], about: "Ski slopes and meadows on the Continental Divide." }
  - { name: Canmore, at: [51.0890, -115.3590], stay: true, about: "A former coal town just outside the park gate, with flats to rent." }
hubs:
  - { name: Calgary Airport, is: airport, code: YYC, at: [51.1315, -114.0106], by: car, minutes: 105, how: "Drive west on Highway 1, or book the Banff Airporter or Brewster Express." }
  - { name: Banff station, is: station, at: [51.1815, -115.5765], by: walk, minutes: 10, how: "Only the Rocky Mountaineer and some coaches stop here, a short walk down Lynx Street from the centre." }
dishes:
  - { name: Alberta beef, for: meal, about: "Barley-fed steak from the ranches east of the mountains." }
  - { name: a bison burger, for: meal, about: "Leaner and a little sweeter than beef." }
  - { name: poutine, for: snack, about: "Chips under cheese curds and gravy." }
  - { name: saskatoon berry pie, for: snack, about: "Made with a nutty purple prairie fruit." }
  - { name: a Caesar, for: drink, about: "Vodka with clam and tomato juice, invented in Calgary." }
sights:
  - { name: Lake Louise shore, aka: [Lake Louise], is: nature, area: Lake Louise, at: [51.4167, -116.2177], fame: 5, minutes: 100, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Blue water below Victoria Glacier", about: "A level path runs to the far end, with canoes in summer and skating in winter.", tip: "Summer parking is dear and full soon after dawn, so reserve a bus." }
  - { name: Moraine Lake, is: nature, area: Valley of the Ten Peaks, at: [51.3276, -116.1818], fame: 5, minutes: 120, tags: [nature, views], setting: outdoor, price: 1, hours: "Jun 3-Oct 10 07:00-18:30", book: required, effort: moderate,
      why: "Ten peaks over the bluest lake", about: "Steps lead up the Rockpile to the view once printed on the twenty-dollar note." }
  - { name: Banff Gondola, is: ride, area: Sulphur Mountain, at: [51.1482, -115.5557], fame: 5, minutes: 135, tags: [views], setting: mixed, price: 3, hours: "10:00-20:00; Nov 5-Nov 22 off", kids: great, book: advised, daylight: true,
      why: "Six ranges from a summit boardwalk", about: "An eight-minute ride ends at a ridge walk to an old weather station.", tip: "It closes for a spell of maintenance, usually in November." }
  - { name: Johnston Canyon, is: hike, area: Bow Valley Parkway, at: [51.2454, -115.8400], fame: 4, minutes: 135, tags: [nature], setting: outdoor, price: 0, hours: "24/7", best: morning, kids: great, effort: moderate,
      why: "Catwalks bolted above a creek", about: "The Lower Falls are about a kilometre in and the Upper Falls twice as far.", tip: "Hire ice cleats in winter. Come by Castle Junction when the parkway's east end is shut." }
  - { name: Banff Avenue, is: quarter, area: Banff town, at: [51.1768, -115.5710], fame: 4, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A high street aimed at a mountain", about: "Outfitters, fudge shops and pubs stay open late under Cascade Mountain." }
  - { name: Lake Minnewanka Cruise, is: boat, area: Minnewanka, at: [51.2480, -115.4990], fame: 4, minutes: 90, tags: [views, nature], setting: mixed, price: 3, hours: "May 20-Oct 8 10:00-17:00", kids: great, book: advised,
      why: "Down the park's longest lake", about: "Covered boats run towards Devil's Gap over a drowned resort village." }
  - { name: Bow Falls, is: nature, area: Banff town, at: [51.1665, -115.5600], fame: 4, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Broad rapids a stroll from town", about: "The river tumbles between cliffs just below the big hotel." }
  - { name: Banff Upper Hot Springs, is: spa, area: Sulphur Mountain, at: [51.1508, -115.5608], fame: 4, minutes: 70, tags: [wellness], setting: outdoor, price: 2, hours: "10:00-22:00", best: evening,
      why: "A hot soak facing Mount Rundle", about: "One outdoor pool at about 39°C beside a 1930s bathhouse.", tip: "Check for maintenance closures in autumn." }
  - { name: Lake Agnes Tea House trail, is: hike, area: Lake Louise, at: [51.4178, -116.2205], fame: 4, minutes: 195, tags: [nature, views], setting: outdoor, price: 0, hours: "Jun 10-Oct 8 08:00-18:00", effort: hard,
      why: "Tea in a log cabin by a tarn", about: "A steady 400-metre climb through forest, seven kilometres there and back." }
  - { name: Vermilion Lakes, is: viewpoint, area: Banff town, at: [51.1810, -115.5990], fame: 4, minutes: 40, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Mount Rundle mirrored at dusk", about: "Three marshy lakes with small jetties along a quiet road." }
  - { name: Banff Springs Hotel, aka: [Fairmont Banff Springs], is: landmark, area: Banff town, at: [51.1645, -115.5620], fame: 4, minutes: 45, tags: [architecture, history], setting: indoor, price: 0, hours: "09:00-21:00",
      why: "The railway's Scottish castle", about: "Anyone may look round the stone halls and terraces of the Canadian Pacific's resort." }
  - { name: Cave and Basin, aka: [Cave and Basin National Historic Site], is: museum, area: Banff town, at: [51.1690, -115.5915], fame: 3, minutes: 70, tags: [history, nature], setting: mixed, price: 1, hours: "Th-Mo 11:00-17:00; May 15-Oct 10 09:30-17:00; Dec 25,Jan 1 off", kids: great,
      why: "The spring that began the parks", about: "A tunnel leads to the sulphurous grotto that railway workers came upon in 1883." }
  - { name: Whyte Museum, aka: [Whyte Museum of the Canadian Rockies], is: museum, area: Banff town, at: [51.1753, -115.5733], fame: 3, minutes: 70, tags: [art, history], setting: indoor, price: 1, hours: "10:00-17:00; Dec 25,Jan 1 off",
      why: "Mountain painters and early climbers", about: "Two local artists founded this collection of pictures, photographs and gear." }
  - { name: Tunnel Mountain Trail, is: hike, area: Banff town, at: [51.1755, -115.5615], fame: 3, minutes: 110, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A small summit straight from town", about: "Switchbacks gain 260 metres on the hill that the Stoney Nakoda call Sleeping Buffalo." }
  - { name: Two Jack Lake, is: nature, area: Minnewanka, at: [51.2300, -115.4975], fame: 3, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A picnic shore with bighorn sheep", about: "Sheltered shallows that draw paddlers by day and photographers at dawn." }
  - { name: Lake Louise Summer Gondola, is: ride, area: Lake Louise, at: [51.4420, -116.1620], fame: 3, minutes: 100, tags: [views, animals], setting: outdoor, price: 3, hours: "Jun 15-Sep 09:00-16:00", kids: great,
      why: "A chance of grizzlies below the lift", about: "Chairs and cabins cross ski runs where bears graze, with the lake across the valley." }
  - { name: Sunshine Meadows, is: hike, area: Sunshine, at: [51.1152, -115.7630], fame: 3, minutes: 270, tags: [nature, views], setting: outdoor, price: 3, hours: "Jul-Sep 6 09:00-17:00", effort: moderate,
      why: "Wild flowers above the treeline", about: "A gondola and chairlift lead to gravel paths around three alpine lakes." }
  - { name: Skiing at Sunshine Village, is: activity, area: Sunshine, at: [51.1153, -115.7634], fame: 4, minutes: 330, tags: [sport, adventure], setting: outdoor, price: 4, hours: "Nov 20-May 15 09:00-16:00", effort: hard,
      why: "Dry snow until May", about: "Three mountains of mostly open slopes, with hire and lessons at the top of the gondola." }
  - { name: Hoodoos Viewpoint, is: viewpoint, area: Banff town, at: [51.1885, -115.5200], fame: 3, minutes: 30, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Eroded spires over the Bow River", about: "A short path off Tunnel Mountain Road looks down on pale pillars of glacial silt." }
  - { name: Banff Park Museum, is: museum, area: Banff town, at: [51.1742, -115.5715], fame: 2, minutes: 35, tags: [animals, history], setting: indoor, price: 1, hours: "May 20-Sep Th-Su 10:00-17:00",
      why: "Edwardian taxidermy in a log hall", about: "The cases of bears, birds and sheep have hardly changed since 1914." }
  - { name: Buffalo Nations Museum, is: museum, area: Banff town, at: [51.1730, -115.5740], fame: 2, minutes: 50, tags: [history, art], setting: indoor, price: 1, hours: "11:00-17:00; Dec 25 off",
      why: "Beadwork of the Plains peoples", about: "Tipis, regalia and quillwork fill a timber stockade by the river." }
  - { name: Cascade of Time Garden, is: garden, area: Banff town, at: [51.1712, -115.5715], fame: 2, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "Jun-Sep 09:00-20:00",
      why: "Flower terraces and rustic gazebos", about: "A 1930s rockery behind the park offices looks straight up the avenue." }
  - { name: Canmore Main Street, is: quarter, area: Canmore, at: [51.0890, -115.3600], fame: 3, minutes: 80, tags: [shopping, art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Galleries under the Three Sisters", about: "Independent shops lead to a boardwalk along Policeman's Creek." }
  - { name: Banff Farmers' Market, is: market, area: Banff town, at: [51.1742, -115.5728], fame: 2, minutes: 40, tags: [food, shopping], setting: outdoor, price: 0, hours: "Jun-Sep We 10:00-18:00", best: morning,
      why: "Okanagan fruit on summer Wednesdays", about: "Growers, bakers and craftspeople set up in Central Park." }
eateries:
  - { name: Park Distillery, area: Banff town, at: [51.1774, -115.5712], cuisine: [canadian, grill], price: 3, serves: [lunch, dinner, drinks], hours: "11:30-22:00", why: "Campfire cooking and house gin" }
  - { name: The Bison, area: Banff town, at: [51.1773, -115.5727], cuisine: [canadian], price: 4, serves: [dinner], hours: "17:00-21:30", book: advised, why: "Bison and elk from Alberta ranches" }
  - { name: Bear Street Tavern, area: Banff town, at: [51.1772, -115.5726], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00", kids: great, why: "Pizza dipped in honey and chilli oil" }
  - { name: Wild Flour Bakery, area: Banff town, at: [51.1771, -115.5728], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian, vegan], hours: "07:00-16:00", why: "Sandwiches to carry up the trail" }
  - { name: Nourish Bistro, area: Banff town, at: [51.1772, -115.5730], cuisine: [vegetarian], price: 2, serves: [dinner], diets: [vegetarian, vegan, gluten-free], hours: "17:00-21:00", why: "Meat-free nachos and bowls" }
  - { name: The Balkan, area: Banff town, at: [51.1755, -115.5707], cuisine: [greek], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "A Greek family's lamb since 1982" }
  - { name: Melissa's Missteak, area: Banff town, at: [51.1763, -115.5712], cuisine: [canadian], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-21:00", why: "Big breakfasts and plain steaks" }
  - { name: Eddie Burger Bar, area: Banff town, at: [51.1760, -115.5716], cuisine: [burgers], price: 2, serves: [lunch, dinner], hours: "11:30-23:00", why: "Elk burgers and milkshakes" }
  - { name: The Maple Leaf, area: Banff town, at: [51.1760, -115.5712], cuisine: [canadian, steak], price: 4, serves: [lunch, dinner], hours: "11:00-15:00,17:00-21:30", why: "Beef and salmon in a timber lodge" }
  - { name: Juniper Bistro, area: Banff town, at: [51.1868, -115.5870], cuisine: [canadian], price: 3, serves: [breakfast, dinner], diets: [vegetarian], hours: "07:30-11:30,17:00-21:00", why: "Eggs Benedict above the marshes" }
  - { name: Sky Bistro, area: Sulphur Mountain, at: [51.1445, -115.5745], cuisine: [canadian], price: 4, serves: [lunch, dinner], hours: "11:30-20:00; Nov 5-Nov 22 off", book: required, why: "A table at 2,281 metres", tip: "It is reached by the gondola, so book the two together." }
  - { name: Laggan's Mountain Bakery, area: Lake Louise, at: [51.4260, -116.1790], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:00-17:00", why: "Soup and pastries in Samson Mall" }
  - { name: Bill Peyto's Café, area: Lake Louise, at: [51.4300, -116.1860], cuisine: [canadian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-21:00", why: "The hostel's fairly priced kitchen" }
  - { name: Post Hotel Dining Room, area: Lake Louise, at: [51.4283, -116.1822], cuisine: [european], price: 4, serves: [dinner], hours: "17:30-21:00; Oct 15-Nov off", book: required, kids: dull, why: "Game and a very deep wine cellar" }
  - { name: The Grizzly Paw, area: Canmore, at: [51.0892, -115.3580], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-21:00", why: "Canmore's own beers and sodas" }
  - { name: Rocky Mountain Flatbread, area: Canmore, at: [51.0908, -115.3615], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-21:00", kids: great, why: "Clay-oven pizza for families" }
dayTrips:
  - { name: Icefields Parkway, at: [51.9550, -116.8400], by: car, minutes: 100, around: car, how: "Take Highway 93 north from Lake Louise with a full tank. There is no phone signal, and no fuel in winter.", about: "A mountain highway past hanging glaciers to the Columbia Icefield.",
      sights: [
        { name: Peyto Lake viewpoint, is: viewpoint, at: [51.7200, -116.4960], fame: 5, minutes: 50, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate, why: "A lake shaped like a wolf's head", about: "A short uphill path from Bow Summit ends at a platform high above the water." },
        { name: Columbia Icefield Adventure, is: activity, at: [52.2203, -117.2243], fame: 4, minutes: 180, tags: [nature, adventure], setting: outdoor, price: 4, hours: "May 10-Oct 5 10:00-17:00", book: required, kids: great, why: "Stand on the Athabasca Glacier", about: "Giant-wheeled buses drive onto the ice, and the ticket includes a glass skywalk." },
        { name: Mistaya Canyon, is: nature, at: [51.9420, -116.7180], fame: 3, minutes: 35, tags: [nature], setting: outdoor, price: 0, hours: "May-Oct 24/7", why: "A river drilled into limestone", about: "A footbridge spans the slot; the unfenced rocks beside it are slippery." } ] }
  - { name: Yoho National Park, at: [51.3970, -116.4870], by: car, minutes: 65, around: car, how: "Follow Highway 1 over Kicking Horse Pass to Field.", about: "The wetter, quieter British Columbia side of the divide.",
      sights: [
        { name: Emerald Lake, is: hike, at: [51.4385, -116.5415], fame: 4, minutes: 120, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", why: "A level loop round green water", about: "Five kilometres of shore path; in winter keep off the marked avalanche slope." },
        { name: Takakkaw Falls, is: nature, at: [51.4985, -116.4830], fame: 4, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "Jun 25-Oct 8 24/7", why: "Meltwater falling 373 metres", about: "A hairpin road and a short walk bring you into the spray." },
        { name: Natural Bridge, is: nature, at: [51.3826, -116.5300], fame: 3, minutes: 20, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "The Kicking Horse bores through rock", about: "A former waterfall that the river has undercut, right beside the car park." } ],
      eateries: [ { name: Truffle Pigs Bistro, at: [51.3962, -116.4875], cuisine: [canadian], price: 3, serves: [dinner], hours: "Jun-Sep 17:00-20:30", why: "The village bistro in Field" } ] }
  - { name: Kootenay National Park, at: [50.9000, -116.0500], by: car, minutes: 65, around: car, how: "Turn south on Highway 93 at Castle Junction.", about: "Canyons and regrowing forest on the road to a hot spring.",
      sights: [
        { name: Marble Canyon, is: hike, at: [51.1845, -116.1220], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "Seven bridges over a blue creek", about: "A short trail criss-crosses a gorge that deepens towards a waterfall." },
        { name: Radium Hot Springs pools, is: spa, at: [50.6348, -116.0390], fame: 3, minutes: 90, tags: [wellness], setting: outdoor, price: 2, hours: "12:00-21:00", kids: great, why: "Odourless hot water under red cliffs", about: "A large soaking pool and a cooler one for swimming lie in Sinclair Canyon." } ] }
