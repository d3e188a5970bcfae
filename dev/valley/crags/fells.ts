import { boulder, type CragSketch, sport, trad } from './sketch';

export const FELL_CRAGS = {
  'shepherds-edge': {
    approachText:
      'Park on the green at High Fleece and take the walled lane to the moor gate, then the flagged path to the edge. Dogs on leads at lambing time. There are no bolts: belay well back and walk down at either end.',
    approachMinutes: 20,
    stone: 'gritstone',
    season: 'autumn',
    hero: 'edge',
    walls: {
      'The Fold': [
        trad(
          'Lambing pen',
          'crack',
          12,
          'Ewe First 4a; After Ewe 4b; Ewe Turn 5a; Two Shakes 4c; Mint Sauce 5b; Mutton Dressed as Jam 5c',
        ),
        trad(
          'Tup Buttress',
          'face',
          15,
          'Battering Ram 6a+; Ramifications 6b; Black Sheep 6c; Bellwether 5c; Crying Wolf 7a; Counting Sheep 5a',
        ),
      ],
      'Shearing Wall': [
        trad(
          'The Clippers',
          'crack',
          17,
          'Shear Terror 6c+; Shear Delight 5b; Fleeced 6a; Close Shave 6b+; Dyed in the Wool 5c; Spinning a Yarn 4c',
        ),
        trad(
          'Knitters’ Slab',
          'slab',
          14,
          'Knit One 4a; Purl One 4b; Dropped Stitch 5c; Woolly Thinking 5a; Cardigan Arête 6a; Unravelling 6b',
        ),
      ],
      'Collie Buttress': [
        trad(
          'Come by',
          'crack',
          18,
          'That’ll Do 5a; Away to Me 5b; By Hook or by Crook 6a; One Man and His Cams 5c; Dog Tired 6a+; The Outrun 6b',
        ),
        trad(
          'Sunset end',
          'face',
          16,
          'Red Sky at Night 6b+; Shepherd’s Warning 7a+; Yan 4b; Tan 4c; Tethera 5b',
        ),
      ],
      'The Strays': [
        boulder(
          'Lost Lamb',
          'face',
          4,
          'Bo Peep 4B; Baa Humbug 6A; On the Lamb 5B; Sheepish 5A; Rack of Lamb 6C; Golden Fleece 7B',
        ),
        boulder(
          'Salt Lick',
          'slab',
          3,
          'Sheep Dip 4A; Cattle Grid 5C; Dry Stone 6B; Stile Points 6A+; Pastures New 3C',
        ),
      ],
    },
    classics: {
      'Shear Delight':
        'A hand crack from the ground to the heather. It takes every cam you own and some of your skin.',
    },
  },
  'belfry-towers': {
    approachText:
      'Start at the abbey ruins above Abbot’s Rest and follow the pilgrims’ steps to the col. Every summit is left by abseil, on two 50 m ropes. Sign the book in the tin on Great Tom.',
    approachMinutes: 35,
    stone: 'redrock',
    season: 'dawn',
    hero: 'towers',
    walls: {
      'Great Tom': [
        trad(
          'South face',
          'crack',
          105,
          'Stairway to Evensong 5b; Ringing the Changes 6a; Plain Bob 4c; Grandsire 5c; Bats in the Belfry 6b',
        ),
        sport(
          'West arête',
          'face',
          95,
          'Saved by the Bell 6c; Hell’s Bells 7a+; Like the Clappers 6b+; Dead Ringer 7a; Mass Appeal 6a+',
        ),
      ],
      'The Steeple': [
        trad(
          'Spire',
          'face',
          66,
          'Steeplejack 5c; Weathercock 6a+; Lightning Conductor 6c; Aspire 5a; Gargoyle Direct 6b+; Leap of Faith 6b; Nearer, My God 6a',
        ),
      ],
      'The Cloister': [
        sport(
          'Matins',
          'face',
          24,
          'Bad Habits 6b; Nun the Wiser 6a; Second to Nun 6c; Deep Fat Friar 6b+; Prior Engagement 5c; Vow of Silence 7b; Monk’s Day Off 5b',
        ),
        trad(
          'Vespers',
          'crack',
          22,
          'Organ Pipes 5b; All the Stops 6a+; Pew with a View 5c; Hair Shirt 6c; Misericord 6a; Amen Corner 4c',
        ),
      ],
    },
    classics: {
      'Stairway to Evensong':
        'Chimneys and ledges spiral round the tower to a summit the size of a table. Start after lunch and top out to the bells.',
    },
  },
  'stargazer-tor': {
    approachText:
      'From the end of the observatory road, follow the boundary stones north-west over open moor. It is boggy after rain, and you will want a compass in mist. The granite dries in minutes and is hard on skin.',
    approachMinutes: 28,
    stone: 'granite',
    season: 'evening',
    hero: 'tor',
    walls: {
      'The Observatory': [
        trad(
          'Northern sky',
          'crack',
          13,
          'The Plough 4c; Pole Star 5b; Orion’s Belt 5c; Orion’s Braces 6a+; Seven Sisters 5a; Sirius Business 6c; Great Bear Hug 6b',
        ),
        trad(
          'Southern sky',
          'face',
          12,
          'Averted Vision 6a; Light Pollution 5b; Red Shift 6b+; Parallax 6c+; Cloudy Again 4b; Perseid 5c; Escape Velocity 7b',
        ),
      ],
      'Asteroid Belt': [
        boulder(
          'Inner planets',
          'face',
          4,
          'One Small Step 4A; One Giant Leap 7A; Mercury Rising 6B; Transit of Venus 6A; Down to Earth 5B; Just a Phase 5C; Low Orbit 6C',
        ),
        boulder(
          'Outer planets',
          'steep',
          5,
          'Gas Giant 7A+; Running Rings 6C+; Still a Planet to Me 6A+; Event Horizon 8A; Dark Matter 7C; Comet Me 7B; Gravity Always Wins 7B+',
        ),
      ],
    },
    classics: { 'One Giant Leap': 'From two crystals to the rim, with everything off in between.' },
  },
  'falcon-scar': {
    approachText:
      'Park at the waterworks east of Alderhead. Follow the pipeline up to the valve house, then cross the scree on a faint rising path. Go down by the north gully, never the south, which ends in a drop.',
    approachMinutes: 40,
    stone: 'limestone',
    season: 'evening',
    hero: 'buttress',
    notices: [
      {
        id: 'peregrines',
        kind: 'closure',
        text: 'Peregrines nest here. The whole scar is closed until the young have flown, and so is the path along the top.',
        from: '2025-01-01',
        until: '2025-06-30',
        yearly: true,
      },
    ],
    walls: {
      'The Mews': [
        sport(
          'The Glove',
          'face',
          30,
          'Hoodwinked 6c; Under the Thumb 7a; Fed Up 6b; Jesses 6b+; The Lure 7b; Hobby Horse 6a+; Merlin’s Beard 7a+',
        ),
        sport(
          'The Stoop',
          'steep',
          32,
          'Terminal Velocity 8a; Prey Tell 7b+; Windhover 7c; Raptor Attention 7a; Pigeon’s Last Thought 7c+; Widening Gyre 8b',
        ),
      ],
      'Eyrie Wall': [
        trad(
          'Left wing',
          'crack',
          90,
          'A Wing and a Prayer 6a+; Kestrel Corner 5b; Buzzard Groove 5c; Hawkeye 6b; Thermal Underwear 5a; Kite Flying 6a',
        ),
        trad(
          'Right wing',
          'face',
          120,
          'Peregrination 6b+; Tiercel 6c; Eyrie Silence 7a; Harrier Than Thou 6c+; Carrion Climbing 6a',
        ),
      ],
    },
    classics: {
      Peregrination: 'A rising traverse of the whole scar, as serious for the second as for the leader.',
    },
  },
  'old-thunderer': {
    approachText:
      'From the road head above Alderhead, take the stalkers’ path to the tarn and go up the left side of the scree. Snow lies at the foot of the face until May. Start early: storms build by mid-afternoon, and the way down the east ridge takes two hours.',
    approachMinutes: 75,
    stone: 'granite',
    season: 'dawn',
    hero: 'peak',
    walls: {
      'South Face': [
        trad(
          'The Anvil',
          'crack',
          260,
          'Ordinary Route 4a; The Schoolmistresses’ Ridge 4c; Stolen Thunder 6a; Count the Seconds 5c',
        ),
        sport(
          'The Shield',
          'face',
          210,
          'Bolt from the Blue 6c; Never Strikes Twice 7a+; Silver Lining 6b; Cloud Nine 6a+',
        ),
      ],
      'North Face': [
        trad(
          'The Cauldron',
          'face',
          310,
          'Scattered Showers 5b; Storm in a Teacup 5c; Brocken Spectre 6b; Outlook Unsettled 6c; Benighted Again 6a+; The Calm After 5a',
        ),
      ],
    },
    wallsWithoutTopo: ['North Face'],
    classics: {
      'The Schoolmistresses’ Ridge':
        'First climbed in long skirts, on a half-day holiday. Sound rock, airy pinnacles and the best view in the valley.',
    },
  },
} satisfies Record<string, CragSketch>;
